import type { Settings } from '@/lib/settings';
import type { Codec } from './codec';
import { FIELD } from './field-schemas';
import type { Fields } from './salvage';

export const settingsCodec: Codec<Settings> = {
  storageKey: 'settings',
  storedAtFirstStart: true,
  encode: (settings) => settings,

  decode(json, fallback, salvage) {
    const record = salvage.record(json);
    return {
      theme: salvage.field(FIELD.theme, record.theme, fallback.theme),
      displaySize: salvage.field(FIELD.displaySize, record.displaySize, fallback.displaySize),
      leftHanded: salvage.field(FIELD.flag, record.leftHanded, fallback.leftHanded),
      sound: salvage.field(FIELD.flag, record.sound, fallback.sound),
      haptics: salvage.field(FIELD.flag, record.haptics, fallback.haptics),
      language: salvage.field(FIELD.language, record.language, fallback.language),
    };
  },

  overlay({ stored, assumed, current }) {
    const before: Fields = assumed;
    const changed = Object.entries(current).filter(([name, value]) => value !== before[name]);
    return { ...stored, ...Object.fromEntries(changed) };
  },
};
