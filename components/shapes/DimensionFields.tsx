import { createRef, memo, type ReactNode, type RefObject, useMemo } from 'react';
import type { TextInput } from 'react-native';
import { FieldGrid, TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useTranslation } from '@/context/translation';
import type { Letter } from '@/lib/geometry/dimensions';
import { fieldError, fieldHelperText, fieldLabel } from '@/lib/geometry/field-text';
import type { ShapeFormState } from './use-shape-form';

type FieldProps = Pick<ShapeFormState, 'onChangeText' | 'onFocusChange'> &
  Pick<TextFieldProps, 'label' | 'value' | 'error' | 'helperText' | 'autoFocus' | 'inputRef'> & {
    letter: Letter;
    nextInput?: RefObject<TextInput | null>;
  };

/** Memoized, so that typing in one field does not render the others. */
const DimensionField = memo(function DimensionField({
  letter,
  nextInput,
  onChangeText,
  onFocusChange,
  ...field
}: FieldProps): ReactNode {
  return (
    <TextField
      {...field}
      testID={`dim-${letter}`}
      background="background"
      inputMode="decimal"
      returnKeyType={nextInput ? 'next' : 'done'}
      onChangeText={(text) => onChangeText(letter, text)}
      onFocusChange={(hasFocus) => onFocusChange(letter, hasFocus)}
      onSubmitEditing={() => nextInput?.current?.focus()}
    />
  );
});

/** The form's fields. The first takes the focus, and Next moves it on. */
export function DimensionFields({
  form: { fields, onChangeText, onFocusChange },
}: {
  form: ShapeFormState;
}): ReactNode {
  const translation = useTranslation();
  const inputs = useMemo(
    () => Array.from({ length: fields.length }, () => createRef<TextInput>()),
    [fields.length],
  );
  return (
    <FieldGrid>
      {fields.map((field, index) => (
        <DimensionField
          key={field.letter}
          letter={field.letter}
          label={fieldLabel(field, translation)}
          value={field.text}
          error={fieldError(field, translation)}
          helperText={fieldHelperText(field, translation)}
          autoFocus={index === 0}
          inputRef={inputs[index]}
          nextInput={inputs[index + 1]}
          onChangeText={onChangeText}
          onFocusChange={onFocusChange}
        />
      ))}
    </FieldGrid>
  );
}
