import type { Placement } from '@/lib/keypad/placements';
import type { Codec } from './codec';
import { FIELD } from './field-schemas';
import type { JsonObject } from './lenient-parser';

export const placementsCodec: Codec<Placement[]> = {
  storageKey: 'basePlacements',
  encode: (placements) => placements,

  decode(json, fallback, parser) {
    const records = parser.records(json);
    const found = fallback.map((first) => {
      const record =
        records.find(({ keyId }) => keyId === first.keyId) ?? parser.lost<JsonObject>({});
      return {
        first,
        position: parser.field(FIELD.position, record.position, first.position),
        colorIndex: parser.field(FIELD.color, record.colorIndex, first.colorIndex),
      };
    });
    const taken = found.map(({ position }) => position);
    const isWhole = fallback.every(({ position }) => taken.includes(position));
    return found.map(({ first, position, colorIndex }) => ({
      keyId: first.keyId,
      position: isWhole ? position : parser.lost(first.position),
      colorIndex,
    }));
  },
};
