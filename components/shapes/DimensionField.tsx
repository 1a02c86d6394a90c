import { memo, type ReactNode, type RefObject, useEffect, useState } from 'react';
import type { TextInput } from 'react-native';
import { LabelledField } from '@/components/ui/LabelledField';
import type { Letter } from '@/lib/geometry/dimensions';
import { isUnfinished } from '@/lib/numbers/read-number';

export type FieldEvents = {
  onFocus: (letter: Letter | null) => void;
  onType: (letter: Letter, text: string) => void;
};

type Props = FieldEvents & {
  letter: Letter;
  label: string;
  text: string;
  problem: string | null;
  note: string | null;
  focused: boolean;
  autoFocus: boolean;
  inputRef?: RefObject<TextInput | null>;
  nextInput?: RefObject<TextInput | null>;
};

const PAUSE_MS = 1200;

export const DimensionField = memo(function DimensionField({
  letter,
  text,
  problem,
  focused,
  nextInput,
  onFocus,
  onType,
  ...field
}: Props): ReactNode {
  const [hasPaused, setHasPaused] = useState(false);
  // Typing 0,5 passes through 0, which must not flash red.
  const isMidNumber = focused && problem !== null && isUnfinished(text);
  useEffect(() => {
    if (!isMidNumber) return undefined;
    const pause = setTimeout(() => setHasPaused(true), PAUSE_MS);
    return () => clearTimeout(pause);
  }, [isMidNumber, text]);

  return (
    <LabelledField
      {...field}
      testID={`dim-${letter}`}
      ground="page"
      inputMode="decimal"
      returnKeyType={nextInput ? 'next' : 'done'}
      value={text}
      problem={isMidNumber && !hasPaused ? null : problem}
      onChangeText={(typed) => {
        setHasPaused(false);
        onType(letter, typed);
      }}
      onFocusChange={(hasFocus) => onFocus(hasFocus ? letter : null)}
      onSubmitEditing={() => nextInput?.current?.focus()}
    />
  );
});
