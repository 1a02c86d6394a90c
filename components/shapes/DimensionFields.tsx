import { createRef, type ReactNode, useMemo } from 'react';
import type { TextInput } from 'react-native';
import { FieldGrid } from '@/components/ui/TextField';
import { useTranslation } from '@/context/translation';
import type { Letter } from '@/lib/geometry/dimensions';
import { fieldError, fieldHelperText, fieldLabel } from '@/lib/geometry/field-text';
import type { FormField } from '@/lib/geometry/solve-form';
import { DimensionField, type FieldEvents } from './DimensionField';

type Props = FieldEvents & { fields: FormField[]; focused: Letter | null };

/** The form's fields. The first takes the focus, and Next moves it on. */
export function DimensionFields({ fields, focused, ...events }: Props): ReactNode {
  const { t, language } = useTranslation();
  const inputs = useMemo(
    () => Array.from({ length: fields.length }, () => createRef<TextInput>()),
    [fields.length],
  );
  return (
    <FieldGrid>
      {fields.map((field, index) => (
        <DimensionField
          key={field.letter}
          {...events}
          letter={field.letter}
          label={fieldLabel(field, t)}
          text={field.text}
          error={fieldError(field, t)}
          helperText={fieldHelperText(field, language, t)}
          focused={field.letter === focused}
          autoFocus={index === 0}
          inputRef={inputs[index]}
          nextInput={inputs[index + 1]}
        />
      ))}
    </FieldGrid>
  );
}
