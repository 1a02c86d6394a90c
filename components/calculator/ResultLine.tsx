import { type ReactNode, useMemo } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { AutoFitText } from '@/components/ui/AutoFitText';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { DISPLAY_COLORS } from '@/constants/tokens';
import { useApp, useAppState } from '@/context/app';
import { useTranslation } from '@/context/translation';
import { resultText, shownOperand } from '@/lib/engine/readout';
import { localize } from '@/lib/numbers/localize';

const ERROR_SCALE = 0.6;

export function ResultLine({ width, size }: { width: number; size: number }): ReactNode {
  const { clipboard } = useApp();
  const { t, language } = useTranslation();
  const calculation = useAppState((state) => state.calculation);
  const hasFailed = calculation.phase === 'failed';
  const text = hasFailed
    ? t(`error.${calculation.error}`)
    : localize(resultText(calculation), language);
  // A typed digit has just been spoken as its key's name.
  useAnnouncement(hasFailed || shownOperand(calculation)?.kind === 'value' ? text : null);

  const accessibility = useMemo(
    (): TextProps => ({
      role: 'status',
      accessibilityActions: [
        { name: 'copy', label: t('display.copy') },
        { name: 'paste', label: t('display.paste') },
      ],
      onAccessibilityAction: ({ nativeEvent }) =>
        void (nativeEvent.actionName === 'copy' ? clipboard.copy() : clipboard.paste()),
    }),
    [clipboard, t],
  );

  return (
    <AutoFitText
      {...accessibility}
      testID="result"
      text={text}
      color={hasFailed ? DISPLAY_COLORS.errorText : DISPLAY_COLORS.text}
      width={width}
      size={hasFailed ? size * ERROR_SCALE : size}
      style={styles.line}
    />
  );
}

const styles = StyleSheet.create({ line: { textAlign: 'right' } });
