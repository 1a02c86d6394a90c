import { createRef, type ReactNode, useMemo } from 'react';
import type { TextInput } from 'react-native';
import { FieldRows } from '@/components/ui/LabelledField';
import { useWording } from '@/context/wording';
import type { Letter } from '@/lib/geometry/dimensions';
import { fieldLabel, fieldNote, fieldProblem } from '@/lib/geometry/field-wording';
import type { FormField } from '@/lib/geometry/solve-form';
import { DimensionField, type FieldEvents } from './DimensionField';

type Props = FieldEvents & { fields: FormField[]; focused: Letter | null };

/** The form's fields. The first takes the focus, and Next moves it on. */
export function DimensionFields({ fields, focused, ...events }: Props): ReactNode {
  const { t, language } = useWording();
  const inputs = useMemo(
    () => Array.from({ length: fields.length }, () => createRef<TextInput>()),
    [fields.length],
  );
  return (
    <FieldRows>
      {fields.map((field, index) => (
        <DimensionField
          key={field.letter}
          {...events}
          letter={field.letter}
          label={fieldLabel(field, t)}
          text={field.text}
          problem={fieldProblem(field, t)}
          note={fieldNote(field, language, t)}
          focused={field.letter === focused}
          autoFocus={index === 0}
          inputRef={inputs[index]}
          nextInput={inputs[index + 1]}
        />
      ))}
    </FieldRows>
  );
}
