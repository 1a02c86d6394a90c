// Hermes has no Intl.Segmenter.
import { countGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_LABEL_LENGTH = 6;

export function normalizeLabel(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\u200b]+/g, ' ')
    .trim();
}

/** Counts characters as people see them: an accented letter or an emoji is one. */
export function labelLength(text: string): number {
  return countGraphemes(normalizeLabel(text));
}
