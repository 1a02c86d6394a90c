import { type ReactNode, useRef } from 'react';
import type { TextInput } from 'react-native';
import { FieldRows } from '@/components/ui/Field';
import type { Letter } from '@/lib/geometry/dimensions';
import type { FormField } from '@/lib/geometry/solve-form';
import { DimensionField } from './DimensionField';

type Props = {
  fields: FormField[];
  focused: Letter | null;
  onFocus: (letter: Letter | null) => void;
  onType: (letter: Letter, text: string) => void;
};

/** The form's fields. The first takes the focus, and Next moves it on. */
export function DimensionFields({ fields, focused, onFocus, onType }: Props): ReactNode {
  const inputs = useRef<(TextInput | null)[]>([]);
  return (
    <FieldRows>
      {fields.map((field, index) => (
        <DimensionField
          key={field.letter}
          field={field}
          focused={field.letter === focused}
          autoFocus={index === 0}
          returnKeyType={index < fields.length - 1 ? 'next' : 'done'}
          inputRef={(input) => {
            inputs.current[index] = input;
          }}
          onChangeText={(text) => onType(field.letter, text)}
          onFocusChange={(hasFocus) => onFocus(hasFocus ? field.letter : null)}
          onSubmitEditing={() => inputs.current[index + 1]?.focus()}
        />
      ))}
    </FieldRows>
  );
}
