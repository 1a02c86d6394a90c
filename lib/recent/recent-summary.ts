import { toAmount } from '@/lib/engine/arithmetic';
import { equalitySign } from '@/lib/engine/format';
import { describeShape } from '@/lib/geometry/sent-shape';
import type { ProgKey } from '@/lib/keypad/prog-keys';
import { ELLIPSIS, missingBrackets, piecesAsText, withoutStaleLabels } from '@/lib/tape/pieces';
import type { Translation } from '@/lib/translate';
import type { RecentResult } from './recent-results';

function describeExpression(
  { expression, lines, operands }: RecentResult,
  keys: ProgKey[],
  { t, language }: Translation,
): string {
  const text = piecesAsText(withoutStaleLabels(expression, keys), language);
  const balanced = missingBrackets(expression) + text;
  if (!text.startsWith(ELLIPSIS)) return balanced;
  // Format 1 did not count lines.
  const count =
    lines === undefined
      ? t('recent.numbers', { count: operands })
      : t('tape.lines', { count: lines });
  return `${count}: ${balanced}`;
}

/** The small line above a recent result: `8 lines: … + 6 × 1.29 + 14 =`. */
export function recentSummary(
  item: RecentResult,
  keys: ProgKey[],
  translation: Translation,
): string {
  const { shape, result, unfinished } = item;
  const text = shape
    ? describeShape(shape, translation)
    : describeExpression(item, keys, translation);
  return unfinished || result === null ? text : `${text} ${equalitySign(toAmount(result))}`;
}
