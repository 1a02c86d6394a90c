import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { PressableOpacity } from '@/components/ui/PressableOpacity';
import { FieldGrid, TextField } from '@/components/ui/TextField';
import { MIN_TOUCH_SIZE } from '@/constants/tokens';
import { useAppState } from '@/context/app';
import { useTranslation } from '@/context/translation';
import { ENTRY_DIGITS, formatAmount } from '@/lib/engine/format';
import { amountOf } from '@/lib/engine/operand';
import { shownOperand } from '@/lib/engine/readout';
import type { DraftValidation, KeyDraft } from '@/lib/keypad/key-draft';
import { labelLength, MAX_LABEL_LENGTH } from '@/lib/keypad/key-label';
import { localize, toPlainNumber } from '@/lib/numbers/localize';
import { decimalHelperText } from '@/lib/numbers/number-messages';
import { isUnfinished, withOppositeSign } from '@/lib/numbers/parse-number';

type Props = {
  draft: KeyDraft;
  validation: DraftValidation;
  /** Each one sends the focus to the field at fault. */
  refusedSaves: number;
  onChange: (part: Partial<KeyDraft>) => void;
};

export function NumberFields({ draft, validation, refusedSaves, onChange }: Props): ReactNode {
  const { t, language } = useTranslation();
  const valueInput = useRef<TextInput>(null);
  const labelInput = useRef<TextInput>(null);
  const shown = shownOperand(useAppState((state) => state.calculation));
  const offered = shown && formatAmount(amountOf(shown), ENTRY_DIGITS);
  const { value, isLabelTooLong } = validation;
  const showsValueError = !value.ok && (refusedSaves > 0 || !isUnfinished(draft.valueText));

  const focusInvalidField = useEffectEvent(() => {
    if (!validation.key) (value.ok ? labelInput : valueInput).current?.focus();
  });
  useEffect(() => {
    if (refusedSaves > 0) focusInvalidField();
  }, [refusedSaves]);

  const signButton = (
    <PressableOpacity
      testID="editor-sign"
      aria-label={t('key.sign')}
      onPress={() => onChange({ valueText: withOppositeSign(draft.valueText) })}
      style={styles.sign}
    >
      <AppText variant="title" color="primary">
        ±
      </AppText>
    </PressableOpacity>
  );

  return (
    <>
      <FieldGrid>
        <TextField
          label={t('editor.value')}
          testID="editor-value"
          background="surface"
          inputRef={valueInput}
          inputMode="decimal"
          returnKeyType="next"
          value={draft.valueText}
          onChangeText={(valueText) => onChange({ valueText })}
          onSubmitEditing={() => labelInput.current?.focus()}
          error={showsValueError ? t(`number.${value.error}`) : null}
          helperText={value.ok ? decimalHelperText(value, language, t) : null}
          right={signButton}
        />
        <TextField
          label={t('editor.label')}
          testID="editor-label"
          background="surface"
          inputRef={labelInput}
          returnKeyType="done"
          value={draft.labelText}
          onChangeText={(labelText) => onChange({ labelText })}
          error={isLabelTooLong ? t('editor.labelTooLong') : null}
          helperText={`${labelLength(draft.labelText)}/${MAX_LABEL_LENGTH}`}
        />
      </FieldGrid>
      {offered !== null && (
        <Button
          variant="tinted"
          label={t('editor.use', { number: localize(offered, language) })}
          testID="editor-use"
          onPress={() => onChange({ valueText: toPlainNumber(offered, language) })}
          style={styles.chip}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sign: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  chip: { alignSelf: 'flex-start', borderRadius: MIN_TOUCH_SIZE / 2, marginTop: -8 },
});
