import { type ReactNode, type Ref, useEffect, useState } from 'react';
import type { TextInput } from 'react-native';
import { Field } from '@/components/ui/Field';
import { useWording } from '@/context/wording';
import { fieldLabel, fieldNote, fieldProblem } from '@/lib/geometry/field-wording';
import type { FormField } from '@/lib/geometry/solve-form';
import { isUnfinished } from '@/lib/numbers/read-number';

type Props = {
  field: FormField;
  focused: boolean;
  autoFocus: boolean;
  returnKeyType: 'next' | 'done';
  inputRef: Ref<TextInput>;
  onChangeText: (text: string) => void;
  onFocusChange: (focused: boolean) => void;
  onSubmitEditing: () => void;
};

const PAUSE_MS = 1200;

export function DimensionField({ field, focused, onChangeText, ...input }: Props): ReactNode {
  const { t, language } = useWording();
  const [hasPaused, setHasPaused] = useState(false);
  // Typing 0,5 passes through 0, which must not flash red.
  const isMidWord = focused && field.problem !== null && isUnfinished(field.text);
  useEffect(() => {
    if (!isMidWord) return undefined;
    const pause = setTimeout(() => setHasPaused(true), PAUSE_MS);
    return () => clearTimeout(pause);
  }, [isMidWord, field.text]);

  return (
    <Field
      {...input}
      label={fieldLabel(field, t)}
      testID={`dim-${field.letter}`}
      ground="page"
      inputMode="decimal"
      value={field.text}
      onChangeText={(text) => {
        setHasPaused(false);
        onChangeText(text);
      }}
      problem={isMidWord && !hasPaused ? null : fieldProblem(field, t)}
      note={fieldNote(field, language, t)}
    />
  );
}
