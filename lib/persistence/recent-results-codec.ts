import { MAX_RECENT_RESULTS, type RecentResult, withNewest } from '@/lib/recent-results';
import type { Codec } from './codec';
import { FIELD } from './field-schemas';

export const recentResultsCodec: Codec<RecentResult[]> = {
  storageKey: 'recentResults',
  encode: (lines) => lines,

  decode: (json, _fallback, parser) =>
    parser
      .records(json)
      .flatMap((record) => {
        const result = parser.field(FIELD.amount, record.result, null);
        const expression = parser.field(FIELD.expression, record.expression, ['…']);
        const operands = parser.field(FIELD.count, record.operands, 1);
        return result === null ? [] : [{ expression, operands, result }];
      })
      .slice(0, MAX_RECENT_RESULTS),

  merge: ({ stored, current }) => withNewest(current, stored),
};
