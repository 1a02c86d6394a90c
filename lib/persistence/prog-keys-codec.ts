import type { KeyContent, KeyType, ProgKey } from '@/lib/keypad/prog-keys';
import type { Codec } from './codec';
import { FIELD } from './field-schemas';
import type { JsonObject, LenientParser } from './lenient-parser';

function toRecord({ slot, type, colorIndex, ...content }: ProgKey): JsonObject {
  return { slot, type, value: null, label: null, op: null, memValue: null, ...content, colorIndex };
}

/** Infers a damaged type from the field that is filled. */
function inferType({ value, op, memValue }: JsonObject): KeyType {
  if (value) return 'number';
  if (op) return 'function';
  return memValue ? 'mem' : 'empty';
}

function contentOf(record: JsonObject, parser: LenientParser): KeyContent {
  const type = parser.field(FIELD.keyType, record.type, inferType(record));
  switch (type) {
    case 'empty':
      return { type };
    case 'number': {
      const value = parser.field(FIELD.keyValue, record.value, null);
      const label = parser.field(FIELD.keyLabel, record.label, null);
      return value === null ? { type: 'empty' } : { type, value, label };
    }
    case 'function': {
      const op = parser.field(FIELD.operation, record.op, null);
      return op === null ? { type: 'empty' } : { type, op };
    }
    case 'mem':
      return { type, memValue: parser.field(FIELD.memory, record.memValue, null) };
  }
}

export const progKeysCodec: Codec<ProgKey[]> = {
  storageKey: 'progKeys',
  encode: (keys) => keys.map(toRecord),

  decode(json, fallback, parser) {
    const records = parser.records(json);
    const claimed = fallback.map(({ slot }) =>
      [records[slot], ...records].find((record) => record?.slot === slot),
    );
    return fallback.map((blank) => {
      const { slot } = blank;
      // A record whose slot is damaged is still known by its place in the list.
      const unclaimed = claimed.includes(records[slot]) ? undefined : records[slot];
      const record = claimed[slot] ?? parser.lost(unclaimed);
      if (!record) return blank;
      const colorIndex = parser.field(FIELD.color, record.colorIndex, blank.colorIndex);
      return { slot, colorIndex, ...contentOf(record, parser) };
    });
  },
};
