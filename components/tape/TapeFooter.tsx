import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useTextLayout } from '@/components/ui/use-text-layout';
import { MIN_TOUCH_SIZE, SPACE } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { useTranslation } from '@/context/translation';
import type { Step } from '@/lib/engine/calculation';
import { splitLines } from '@/lib/engine/lines';
import { tryTotal } from '@/lib/engine/readout';
import { textWidth } from '@/lib/layout/fit-text';
import { tapeAsText } from '@/lib/tape/tape-lines';
import { TotalText } from './TotalText';

/** In one row, the share of the width that the total gets. */
const TOTAL_SHARE = 0.36;
const MIN_WIDTH_FOR_ICONS = 320;

/** The line count, the total, and the two ways to copy. */
export function TapeFooter({ steps, inOneRow }: { steps: Step[]; inOneRow: boolean }): ReactNode {
  const { clipboard } = useApp();
  const translation = useTranslation();
  const { t } = translation;
  const { contentWidth, fontScale } = useTextLayout();
  const count = splitLines(steps).length;
  const countText = t('tape.lines', { count });
  const hasIcons = contentWidth >= MIN_WIDTH_FOR_ICONS * fontScale;
  const total = tryTotal(steps);
  const totalWidth = inOneRow
    ? contentWidth * TOTAL_SHARE - SPACE.md
    : contentWidth - textWidth(countText, 15 * fontScale) - 2 * SPACE.md;
  return (
    <View style={[styles.footer, inOneRow && styles.oneRow]}>
      <View style={styles.summary}>
        {!inOneRow && <AppText color="textSecondary">{countText}</AppText>}
        <TotalText label={t('tape.total')} total={total} width={totalWidth} size={28} />
      </View>
      <View style={[styles.buttons, inOneRow && styles.fill]}>
        <Button
          variant="outlined"
          icon={hasIcons ? 'copy-outline' : undefined}
          label={t('tape.copyTotal')}
          testID="tape-copy-total"
          disabled={!total}
          onPress={() => total && clipboard.copyTotal(total)}
          style={styles.button}
        />
        <Button
          variant="outlined"
          icon={hasIcons ? 'document-text-outline' : undefined}
          label={t('tape.copyLines')}
          testID="tape-copy-lines"
          onPress={() => clipboard.copyLines(tapeAsText(steps, translation), count)}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACE.sm, paddingTop: SPACE.sm },
  oneRow: { flexDirection: 'row-reverse', gap: 0 },
  summary: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.md,
  },
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  fill: { flex: 1 },
  button: { flex: 1, paddingHorizontal: SPACE.xs },
});
