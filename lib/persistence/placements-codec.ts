import { type Placement, recolour, swapInto } from '@/lib/keypad/placements';
import type { Codec } from './codec';
import { FIELD } from './field-schemas';
import type { Fields } from './salvage';

export const placementsCodec: Codec<Placement[]> = {
  storageKey: 'basePlacements',
  encode: (placements) => placements,

  decode(json, fallback, salvage) {
    const records = salvage.records(json);
    const found = fallback.map((first) => {
      const record = records.find(({ keyId }) => keyId === first.keyId) ?? salvage.lost<Fields>({});
      return {
        first,
        position: salvage.field(FIELD.position, record.position, first.position),
        colorIndex: salvage.field(FIELD.colour, record.colorIndex, first.colorIndex),
      };
    });
    const taken = found.map(({ position }) => position);
    const isWhole = fallback.every(({ position }) => taken.includes(position));
    return found.map(({ first, position, colorIndex }) => ({
      keyId: first.keyId,
      position: isWhole ? position : salvage.lost(first.position),
      colorIndex,
    }));
  },

  // Copying a changed position over could put two keys in one place. A swap cannot.
  overlay: ({ stored, assumed, current }) =>
    current.reduce((merged, { keyId, position, colorIndex }) => {
      const before = assumed.find((placement) => placement.keyId === keyId);
      const moved = position === before?.position ? merged : swapInto(merged, keyId, position);
      return colorIndex === before?.colorIndex ? moved : recolour(moved, keyId, colorIndex);
    }, stored),
};
