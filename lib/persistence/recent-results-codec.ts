import { MAX_RECENT_RESULTS, type RecentResult } from '@/lib/recent/recent-results';
import { ELLIPSIS } from '@/lib/tape/pieces';
import type { Codec } from './codec';
import { FIELD } from './field-schemas';
import type { JsonObject, LenientParser } from './lenient-parser';

function decodeItem(record: JsonObject, parser: LenientParser): RecentResult[] {
  const unfinished = parser.optional(FIELD.flag, record.unfinished);
  const result =
    unfinished && record.result === null
      ? null
      : parser.field(FIELD.amount, record.result, undefined);
  if (result === undefined) return [];
  return [
    {
      expression: parser.field(FIELD.expression, record.expression, [ELLIPSIS]),
      operands: parser.field(FIELD.count, record.operands, 1),
      result,
      lines: parser.optional(FIELD.count, record.lines),
      shape: parser.optional(FIELD.shape, record.shape),
      unfinished,
      calculation: parser.optional(FIELD.text, record.calculation),
    },
  ];
}

export const recentResultsCodec: Codec<RecentResult[]> = {
  storageKey: 'recentResults',
  encode: (items) => items,
  decode: (json, _fallback, parser) =>
    parser
      .records(json)
      .flatMap((record) => decodeItem(record, parser))
      .slice(0, MAX_RECENT_RESULTS),
};
