import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AutoFitText } from '@/components/ui/AutoFitText';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { DISPLAY_COLORS } from '@/constants/tokens';
import { useApp, useAppState } from '@/context/app';
import { useTranslation } from '@/context/translation';
import { isTyped } from '@/lib/engine/operand';
import { shownOperand } from '@/lib/engine/readout';
import type { LineLayout } from '@/lib/layout/display-layout';
import { localResultText } from '@/lib/numbers/localize';

type Props = { layout: LineLayout };

const ERROR_SCALE = 0.6;

function ResultText({ layout: { width, height, fontSize } }: Props): ReactNode {
  const translation = useTranslation();
  const calculation = useAppState((state) => state.calculation);
  const hasFailed = calculation.phase === 'failed';
  const text = localResultText(calculation, translation);
  const shown = shownOperand(calculation);
  // Typed digits are not announced, since the screen reader has just read their key.
  useAnnouncement(hasFailed || (shown && !isTyped(shown)) ? text : null);

  return (
    <AutoFitText
      testID="result"
      text={text}
      color={hasFailed ? DISPLAY_COLORS.errorText : DISPLAY_COLORS.text}
      width={width}
      size={hasFailed ? fontSize * ERROR_SCALE : fontSize}
      style={[styles.text, { lineHeight: height }]}
    />
  );
}

export function ResultLine({ layout }: Props): ReactNode {
  const { clipboard } = useApp();
  const { t } = useTranslation();
  return (
    // VoiceOver takes no actions from a Text, so they are on this view.
    <View
      accessible
      role="status"
      accessibilityActions={[
        { name: 'copy', label: t('display.copy') },
        { name: 'paste', label: t('display.paste') },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        void (nativeEvent.actionName === 'copy' ? clipboard.copy() : clipboard.paste())
      }
      style={{ width: layout.width, height: layout.height }}
    >
      <ResultText layout={layout} />
    </View>
  );
}

const styles = StyleSheet.create({ text: { textAlign: 'right' } });
