/** The Key Editor's draft. It holds every type's fields, so trying another type loses nothing. */
import type { ColourIndex } from '@/constants/key-colours';
import { localise } from '@/lib/numbers/localise';
import { type NumberProblem, readNumber } from '@/lib/numbers/read-number';
import type { Language } from '@/lib/settings';
import { labelLength, LONGEST_LABEL, tidyLabel } from './key-label';
import type { KeyContent, KeyType, Operation, ProgKey } from './prog-keys';

export type KeyDraft = {
  type: KeyType;
  valueText: string;
  labelText: string;
  op: Operation;
  colorIndex: ColourIndex;
};

export type DraftProblems = { value: NumberProblem | null; labelTooLong: boolean };

/** With problems, `key` is only good for a preview. */
type DraftCheck = { key: ProgKey; problems: DraftProblems | null };

export function draftFrom(key: ProgKey, language: Language): KeyDraft {
  return {
    // Whoever opens an Empty key wants to fill it, most often with a number.
    type: key.type === 'empty' ? 'number' : key.type,
    valueText: key.type === 'number' ? localise(key.value, language) : '',
    labelText: key.type === 'number' ? (key.label ?? '') : '',
    op: key.type === 'function' ? key.op : 'percent',
    colorIndex: key.colorIndex,
  };
}

export function checkDraft(draft: KeyDraft, original: ProgKey, language: Language): DraftCheck {
  const holding = (content: KeyContent, problems: DraftProblems | null = null): DraftCheck => ({
    key: { slot: original.slot, colorIndex: draft.colorIndex, ...content },
    problems,
  });
  switch (draft.type) {
    case 'empty':
      return holding({ type: 'empty' });
    case 'function':
      return holding({ type: 'function', op: draft.op });
    case 'mem':
      return holding({ type: 'mem', memValue: original.type === 'mem' ? original.memValue : null });
    case 'number': {
      const reading = readNumber(draft.valueText, language);
      const labelTooLong = labelLength(draft.labelText) > LONGEST_LABEL;
      const label = tidyLabel(draft.labelText) || null;
      const problem = reading.ok ? null : reading.problem;
      const onlyRecoloured =
        original.type === 'empty' &&
        problem === 'empty' &&
        label === null &&
        draft.colorIndex !== original.colorIndex;
      if (onlyRecoloured) return holding({ type: 'empty' });
      return holding(
        { type: 'number', value: reading.ok ? reading.written : '…', label },
        problem || labelTooLong ? { value: problem, labelTooLong } : null,
      );
    }
  }
}
