import { memo, type ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { AutoFitText } from '@/components/ui/AutoFitText';
import { PressableOpacity } from '@/components/ui/PressableOpacity';
import { SPACE } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { themedStyles, useThemeColors } from '@/context/theme';
import { useTranslation } from '@/context/translation';
import { toAmount } from '@/lib/engine/arithmetic';
import { equalitySign } from '@/lib/engine/format';
import { recallCommand } from '@/lib/keypad/prog-keys';
import { formatLocalAmount, localizePiece } from '@/lib/numbers/localize';
import { OPERANDS_KEPT, type RecentResult } from '@/lib/recent-results';

type Props = {
  line: RecentResult;
  index: number;
  disabled: boolean;
  contentWidth: number;
  fontScale: number;
};

export const RecentItem = memo(function RecentItem({
  line,
  index,
  disabled,
  contentWidth,
  fontScale,
}: Props): ReactNode {
  const styles = useStyles();
  const { actions } = useApp();
  const { t, language } = useTranslation();
  const colors = useThemeColors();
  const { expression, operands, result } = line;
  const amount = toAmount(result);
  const count = operands > OPERANDS_KEPT ? `${t('recent.operands', { operands })}: ` : '';
  const written = expression.map((piece) => localizePiece(piece, language)).join('');

  function recall(): void {
    actions.send(recallCommand(result));
    actions.closeOverlay();
  }

  return (
    <PressableOpacity
      testID={`recent-${index}`}
      disabled={disabled}
      onPress={recall}
      style={[styles.line, index > 0 && styles.divided]}
    >
      <AppText variant="small" color="textSecondary" style={styles.expression}>
        {`${count}${written} ${equalitySign(amount)}`}
      </AppText>
      <AutoFitText
        text={formatLocalAmount(amount, language)}
        color={disabled ? colors.textSecondary : colors.text}
        width={contentWidth - 2 * SPACE.lg}
        size={22 * fontScale}
      />
    </PressableOpacity>
  );
});

const useStyles = themedStyles((colors) => ({
  line: { alignItems: 'flex-end', paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  divided: { borderTopWidth: 1, borderColor: colors.divider },
  expression: { fontSize: 14, textAlign: 'right' },
}));
