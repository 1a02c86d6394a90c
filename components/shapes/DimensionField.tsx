import { memo, type ReactNode, type RefObject, useEffect, useState } from 'react';
import type { TextInput } from 'react-native';
import { TextField } from '@/components/ui/TextField';
import type { Letter } from '@/lib/geometry/dimensions';
import { isUnfinished } from '@/lib/numbers/parse-number';

export type FieldEvents = {
  onFocus: (letter: Letter | null) => void;
  onChangeText: (letter: Letter, text: string) => void;
};

type Props = FieldEvents & {
  letter: Letter;
  label: string;
  text: string;
  error: string | null;
  helperText: string | null;
  focused: boolean;
  autoFocus: boolean;
  inputRef?: RefObject<TextInput | null>;
  nextInput?: RefObject<TextInput | null>;
};

const PAUSE_MS = 1200;

export const DimensionField = memo(function DimensionField({
  letter,
  text,
  error,
  focused,
  nextInput,
  onFocus,
  onChangeText,
  ...field
}: Props): ReactNode {
  const [hasPaused, setHasPaused] = useState(false);
  // Typing 0,5 passes through 0, which must not flash red.
  const isMidNumber = focused && error !== null && isUnfinished(text);
  useEffect(() => {
    if (!isMidNumber) return undefined;
    const pause = setTimeout(() => setHasPaused(true), PAUSE_MS);
    return () => clearTimeout(pause);
  }, [isMidNumber, text]);

  return (
    <TextField
      {...field}
      testID={`dim-${letter}`}
      background="background"
      inputMode="decimal"
      returnKeyType={nextInput ? 'next' : 'done'}
      value={text}
      error={isMidNumber && !hasPaused ? null : error}
      onChangeText={(typed) => {
        setHasPaused(false);
        onChangeText(letter, typed);
      }}
      onFocusChange={(hasFocus) => onFocus(hasFocus ? letter : null)}
      onSubmitEditing={() => nextInput?.current?.focus()}
    />
  );
});
