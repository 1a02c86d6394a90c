/** The Key Editor's draft. It holds every type's fields, so trying another type loses nothing. */
import { type ColorIndex, NEUTRAL } from '@/constants/key-colors';
import { localize } from '@/lib/numbers/localize';
import { type NumberReading, parseNumberText } from '@/lib/numbers/parse-number';
import type { Language } from '@/lib/settings';
import { labelLength, MAX_LABEL_LENGTH, normalizeLabel } from './key-label';
import type { KeyContent, KeyType, Operation, ProgKey } from './prog-keys';

export type KeyDraft = {
  type: KeyType;
  valueText: string;
  labelText: string;
  op: Operation;
  colorIndex: ColorIndex;
};

export type DraftValidation = {
  /** What Save would store. Null while a field of the chosen type is invalid. */
  key: ProgKey | null;
  value: NumberReading;
  isLabelTooLong: boolean;
};

export function draftFrom(key: ProgKey, language: Language): KeyDraft {
  return {
    // Whoever opens an Empty key wants to fill it, most often with a number.
    type: key.type === 'empty' ? 'number' : key.type,
    valueText: key.type === 'number' ? localize(key.value, language) : '',
    labelText: key.type === 'number' ? (key.label ?? '') : '',
    op: key.type === 'function' ? key.op : 'percent',
    colorIndex: key.colorIndex,
  };
}

export function validateDraft(
  draft: KeyDraft,
  original: ProgKey,
  language: Language,
): DraftValidation {
  const value = parseNumberText(draft.valueText, language);
  const label = normalizeLabel(draft.labelText) || null;
  const isLabelTooLong = labelLength(draft.labelText) > MAX_LABEL_LENGTH;

  function getContent(): KeyContent | null {
    switch (draft.type) {
      case 'empty':
        return { type: 'empty' };
      case 'function':
        return { type: 'function', op: draft.op };
      case 'mem':
        return { type: 'mem', memValue: original.type === 'mem' ? original.memValue : null };
      case 'number': {
        if (value.ok)
          return isLabelTooLong ? null : { type: 'number', value: value.written, label };
        const isBlank = value.error === 'empty' && label === null;
        // An Empty key opens as a blank Number, and may have been opened only for its colour.
        const hasColor = draft.colorIndex !== NEUTRAL || original.colorIndex !== NEUTRAL;
        return original.type === 'empty' && isBlank && hasColor ? { type: 'empty' } : null;
      }
    }
  }

  const content = getContent();
  const key = content && { slot: original.slot, colorIndex: draft.colorIndex, ...content };
  return { key, value, isLabelTooLong };
}
