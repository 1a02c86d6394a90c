import type { ReactNode, RefObject } from 'react';
import type { TextInput } from 'react-native';
import { NumberField } from '@/components/ui/NumberField';
import { FieldGrid, TextField } from '@/components/ui/TextField';
import { useTranslation } from '@/context/translation';
import type { DraftValidation, KeyDraft } from '@/lib/keypad/key-draft';

type Props = {
  draft: KeyDraft;
  validation: DraftValidation;
  wasSubmitted: boolean;
  valueInput: RefObject<TextInput | null>;
  labelInput: RefObject<TextInput | null>;
  onChange: (part: Partial<KeyDraft>) => void;
};

export function NumberFields({
  draft,
  validation,
  wasSubmitted,
  valueInput,
  labelInput,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <FieldGrid>
      <NumberField
        testIDPrefix="editor"
        label={t('editor.value')}
        inputRef={valueInput}
        returnKeyType="next"
        value={draft.valueText}
        reading={validation.value}
        wasSubmitted={wasSubmitted}
        onChangeText={(valueText) => onChange({ valueText })}
        onSubmitEditing={() => labelInput.current?.focus()}
      />
      <TextField
        label={t('editor.label')}
        testID="editor-label"
        background="surface"
        inputRef={labelInput}
        returnKeyType="done"
        value={draft.labelText}
        onChangeText={(labelText) => onChange({ labelText })}
        error={validation.isLabelTooLong ? t('editor.labelTooLong') : null}
        helperText={null}
      />
    </FieldGrid>
  );
}
