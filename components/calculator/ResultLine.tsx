import { type ReactNode, useMemo } from 'react';
import { Platform, StyleSheet, type TextProps } from 'react-native';
import { FittedLine } from '@/components/ui/FittedLine';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { DISPLAY_COLOURS } from '@/constants/tokens';
import { useApp, useAppState } from '@/context/app';
import { useWording } from '@/context/wording';
import { shownNumeral, shownOperand } from '@/lib/engine/readout';
import { localise } from '@/lib/numbers/localise';

const ERROR_SCALE = 0.6;

export function ResultLine({ width, size }: { width: number; size: number }): ReactNode {
  const { clipboard } = useApp();
  const { t, language } = useWording();
  const calculation = useAppState((state) => state.calculation);
  const hasFailed = calculation.phase === 'failed';
  const text = hasFailed
    ? t(`fault.${calculation.fault}`)
    : localise(shownNumeral(calculation), language);
  // A typed digit has just been spoken as its key's name.
  useAnnouncement(hasFailed || shownOperand(calculation)?.kind === 'value' ? text : null);

  const assistive = useMemo(
    (): TextProps =>
      Platform.OS === 'web'
        ? { role: 'status' }
        : {
            accessibilityActions: [
              { name: 'copy', label: t('display.copy') },
              { name: 'paste', label: t('display.paste') },
            ],
            onAccessibilityAction: ({ nativeEvent }) =>
              void (nativeEvent.actionName === 'copy' ? clipboard.copy() : clipboard.paste()),
          },
    [clipboard, t],
  );

  return (
    <FittedLine
      {...assistive}
      testID="result"
      text={text}
      colour={hasFailed ? DISPLAY_COLOURS.errorInk : DISPLAY_COLOURS.ink}
      width={width}
      size={hasFailed ? size * ERROR_SCALE : size}
      style={styles.line}
    />
  );
}

const styles = StyleSheet.create({ line: { textAlign: 'right' } });
