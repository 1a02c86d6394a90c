import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { LabelledField, FieldRows } from '@/components/ui/LabelledField';
import { Tappable } from '@/components/ui/Tappable';
import { TextButton } from '@/components/ui/TextButton';
import { Words } from '@/components/ui/Words';
import { TOUCH_SIZE } from '@/constants/tokens';
import { useAppState } from '@/context/app';
import { useWording } from '@/context/wording';
import { ENTRY_DIGITS, numeral } from '@/lib/engine/numerals';
import { amountOf } from '@/lib/engine/operand';
import { shownOperand } from '@/lib/engine/readout';
import type { DraftProblems, KeyDraft } from '@/lib/keypad/key-draft';
import { labelLength, LONGEST_LABEL } from '@/lib/keypad/key-label';
import { decimalNote } from '@/lib/numbers/decimal-note';
import { localise, portable } from '@/lib/numbers/localise';
import { isUnfinished, readNumber, withOppositeSign } from '@/lib/numbers/read-number';

type Props = {
  draft: KeyDraft;
  problems: DraftProblems | null;
  /** Each one sends the focus to the field at fault. */
  refusedSaves: number;
  onChange: (part: Partial<KeyDraft>) => void;
};

export function NumberFields({ draft, problems, refusedSaves, onChange }: Props): ReactNode {
  const { t, language } = useWording();
  const valueInput = useRef<TextInput>(null);
  const labelInput = useRef<TextInput>(null);
  const shown = shownOperand(useAppState((state) => state.calculation));
  const offered = shown && numeral(amountOf(shown), ENTRY_DIGITS);
  const reading = readNumber(draft.valueText, language);
  const valueProblem = refusedSaves > 0 || !isUnfinished(draft.valueText) ? problems?.value : null;

  const focusFault = useEffectEvent(() => {
    if (problems) (problems.value ? valueInput : labelInput).current?.focus();
  });
  useEffect(() => {
    if (refusedSaves > 0) focusFault();
  }, [refusedSaves]);

  const signButton = (
    <Tappable
      testID="editor-sign"
      aria-label={t('key.sign')}
      onPress={() => onChange({ valueText: withOppositeSign(draft.valueText) })}
      style={styles.sign}
    >
      <Words kind="title" tone="accent">
        ±
      </Words>
    </Tappable>
  );

  return (
    <>
      <FieldRows>
        <LabelledField
          label={t('editor.value')}
          testID="editor-value"
          ground="sheet"
          inputRef={valueInput}
          inputMode="decimal"
          returnKeyType="next"
          value={draft.valueText}
          onChangeText={(valueText) => onChange({ valueText })}
          onSubmitEditing={() => labelInput.current?.focus()}
          problem={valueProblem ? t(`number.${valueProblem}`) : null}
          note={reading.ok ? decimalNote(reading, language, t) : null}
          accessory={signButton}
        />
        <LabelledField
          label={t('editor.label')}
          testID="editor-label"
          ground="sheet"
          inputRef={labelInput}
          returnKeyType="done"
          value={draft.labelText}
          onChangeText={(labelText) => onChange({ labelText })}
          problem={problems?.labelTooLong ? t('editor.labelTooLong') : null}
          note={`${labelLength(draft.labelText)}/${LONGEST_LABEL}`}
        />
      </FieldRows>
      {offered !== null && (
        <TextButton
          look="tinted"
          label={t('editor.use', { number: localise(offered, language) })}
          testID="editor-use"
          onPress={() => onChange({ valueText: portable(offered, language) })}
          style={styles.offer}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sign: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  offer: { alignSelf: 'flex-start', borderRadius: TOUCH_SIZE / 2, marginTop: -8 },
});
