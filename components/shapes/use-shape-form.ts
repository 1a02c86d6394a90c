import { useCallback, useEffect, useState } from 'react';
import type { ShapeId } from '@/constants/shape-drawings';
import { useTranslation } from '@/context/translation';
import type { Letter } from '@/lib/geometry/dimensions';
import { withoutPrematureErrors } from '@/lib/geometry/field-text';
import { type Quantity, type QuantityId, quantityOf } from '@/lib/geometry/shapes';
import { type FieldTexts, type SolvedForm, solveForm } from '@/lib/geometry/solve-form';

export type ShapeFormState = SolvedForm & {
  quantity: Quantity;
  focused: Letter | null;
  setQuantity: (quantity: Quantity) => void;
  setTexts: (texts: FieldTexts) => void;
  /** Fills the field that has the focus, or had it last: in a browser, a tap on a chip takes it. */
  fillActiveField: (text: string) => void;
  onChangeText: (letter: Letter, text: string) => void;
  onFocusChange: (letter: Letter, hasFocus: boolean) => void;
};

const TYPING_PAUSE_MS = 1500;

export function useShapeForm(
  shapeId: ShapeId,
  initialQuantity?: QuantityId,
  initialTexts: FieldTexts = {},
): ShapeFormState {
  const { language } = useTranslation();
  const [quantity, setQuantity] = useState(() => quantityOf(shapeId, initialQuantity));
  const [texts, setTexts] = useState(initialTexts);
  // The first field takes the focus by itself, and expecting that saves the form a second render.
  const [active, setActive] = useState(quantity.formula.needs[0] ?? null);
  const [hasFocus, setHasFocus] = useState(true);
  const [typing, setTyping] = useState<Letter | null>(null);
  useEffect(() => {
    const pause = setTimeout(() => setTyping(null), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [texts]);

  const solved = solveForm(shapeId, quantity, texts, language);
  return {
    ...solved,
    fields: withoutPrematureErrors(solved.fields, typing),
    quantity,
    focused: hasFocus ? active : null,
    setQuantity,
    setTexts,
    fillActiveField(text) {
      const field = solved.fields.find(({ letter }) => letter === active) ?? solved.fields[0];
      if (field) setTexts({ ...texts, [field.letter]: text });
    },
    onChangeText: useCallback((letter, text) => {
      setTexts((current) => ({ ...current, [letter]: text }));
      setTyping(letter);
    }, []),
    onFocusChange: useCallback((letter, isFocused) => {
      setActive(letter);
      setHasFocus(isFocused);
      setTyping(null);
    }, []),
  };
}
