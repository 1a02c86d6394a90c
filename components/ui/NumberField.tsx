import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/constants/tokens';
import { useTranslation } from '@/context/translation';
import { decimalHelperText, refusalText } from '@/lib/numbers/number-messages';
import { isUnfinished, withOppositeSign } from '@/lib/numbers/number-text';
import type { NumberReading } from '@/lib/numbers/parse-number';
import { AppText } from './AppText';
import { PressableOpacity } from './PressableOpacity';
import { TextField, type TextFieldProps } from './TextField';

type Props = Omit<TextFieldProps, 'testID' | 'background' | 'error' | 'helperText'> & {
  testIDPrefix: string;
  value: string;
  onChangeText: (text: string) => void;
  reading: NumberReading;
  /** What is wrong with a number that could be read. */
  error?: string | null;
  /** Until Save has been tried, the mere start of a number shows no error. */
  wasSubmitted: boolean;
};

/** A sheet's field for a signed number. It has a ± of its own, since decimal pads lack a minus. */
export function NumberField({
  testIDPrefix,
  reading,
  error = null,
  wasSubmitted,
  ...field
}: Props): ReactNode {
  const translation = useTranslation();
  const cause = reading.ok ? error : refusalText(reading, translation);
  return (
    <TextField
      {...field}
      testID={`${testIDPrefix}-value`}
      background="surface"
      inputMode="decimal"
      error={wasSubmitted || !isUnfinished(field.value) ? cause : null}
      helperText={reading.ok ? decimalHelperText(reading, translation) : null}
      right={
        <PressableOpacity
          testID={`${testIDPrefix}-sign`}
          aria-label={translation.t('key.sign')}
          onPress={() => field.onChangeText(withOppositeSign(field.value))}
          style={styles.sign}
        >
          <AppText variant="title" color="primary">
            ±
          </AppText>
        </PressableOpacity>
      }
    />
  );
}

const styles = StyleSheet.create({
  sign: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
