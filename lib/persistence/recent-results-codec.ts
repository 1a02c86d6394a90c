import { MOST_RECENT_RESULTS, type RecentResult, withNewest } from '@/lib/recent-results';
import type { Codec } from './codec';
import { FIELD } from './field-schemas';

export const recentResultsCodec: Codec<RecentResult[]> = {
  storageKey: 'recentResults',
  encode: (lines) => lines,

  decode: (json, _fallback, salvage) =>
    salvage
      .records(json)
      .flatMap((record) => {
        const result = salvage.field(FIELD.amount, record.result, null);
        const expression = salvage.field(FIELD.expression, record.expression, ['…']);
        const operands = salvage.field(FIELD.count, record.operands, 1);
        return result === null ? [] : [{ expression, operands, result }];
      })
      .slice(0, MOST_RECENT_RESULTS),

  overlay: ({ stored, current }) => withNewest(current, stored),
};
