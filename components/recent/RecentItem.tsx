import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { AutoFitText } from '@/components/ui/AutoFitText';
import { IconButton } from '@/components/ui/IconButton';
import { PressableOpacity } from '@/components/ui/PressableOpacity';
import { MIN_TOUCH_SIZE, SPACE } from '@/constants/tokens';
import { useApp, useAppState } from '@/context/app';
import { themedStyles, useThemeColors } from '@/context/theme';
import { useTranslation } from '@/context/translation';
import { toAmount } from '@/lib/engine/arithmetic';
import { recallCommand } from '@/lib/keypad/prog-keys';
import { formatLocalAmount } from '@/lib/numbers/localize';
import type { RecentResult } from '@/lib/recent/recent-results';
import { recentSummary } from '@/lib/recent/recent-summary';

type Props = {
  item: RecentResult;
  index: number;
  disabled: boolean;
  contentWidth: number;
  fontScale: number;
};

/** A recent calculation. A tap uses its result, and the pencil reopens all of it. */
export const RecentItem = memo(function RecentItem({
  item,
  index,
  disabled,
  contentWidth,
  fontScale,
}: Props): ReactNode {
  const styles = useStyles();
  const { actions, tape } = useApp();
  const translation = useTranslation();
  const { t, language } = translation;
  const colors = useThemeColors();
  const progKeys = useAppState((state) => state.progKeys);
  const summary = recentSummary(item, progKeys, translation);
  const { result, unfinished } = item;

  function recall(): void {
    actions.closeOverlay();
    if (result !== null) actions.send(recallCommand(result));
  }

  const resultText = result !== null && (
    <AutoFitText
      text={formatLocalAmount(toAmount(result), language)}
      color={disabled ? colors.textSecondary : colors.text}
      width={contentWidth - MIN_TOUCH_SIZE - 3 * SPACE.md - 2}
      size={22 * fontScale}
    />
  );

  return (
    <View style={[styles.row, index > 0 && styles.divided]}>
      {item.calculation !== undefined && !disabled && (
        <IconButton
          icon="create-outline"
          label={t('recent.reopen', { summary })}
          testID={`reopen-${index}`}
          onPress={() => tape.reopen(item)}
        />
      )}
      <PressableOpacity
        testID={`recent-${index}`}
        disabled={disabled || result === null}
        onPress={recall}
        style={styles.texts}
      >
        <AppText variant="small" color="textSecondary" style={styles.summary}>
          {summary}
        </AppText>
        {unfinished ? (
          <View style={styles.badged}>
            <AppText variant="small" color="primary" style={styles.badge}>
              {t('recent.unfinished')}
            </AppText>
            {resultText}
          </View>
        ) : (
          resultText
        )}
      </PressableOpacity>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.md },
  divided: { borderTopWidth: 1, borderColor: colors.divider },
  texts: {
    flex: 1,
    alignItems: 'flex-end',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  summary: { fontSize: 14, textAlign: 'right' },
  badged: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.sm,
  },
  badge: {
    overflow: 'hidden',
    marginVertical: 2,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: SPACE.sm,
    backgroundColor: colors.primaryContainer,
  },
}));
