import type { Settings } from '@/lib/settings';
import type { Codec } from './codec';
import { FIELD } from './field-schemas';

export const settingsCodec: Codec<Settings> = {
  storageKey: 'settings',
  storedAtFirstStart: true,
  encode: (settings) => settings,

  decode(json, fallback, parser) {
    const record = parser.record(json);
    return {
      theme: parser.field(FIELD.theme, record.theme, fallback.theme),
      displaySize: parser.field(FIELD.displaySize, record.displaySize, fallback.displaySize),
      leftHanded: parser.field(FIELD.flag, record.leftHanded, fallback.leftHanded),
      sound: parser.field(FIELD.flag, record.sound, fallback.sound),
      haptics: parser.field(FIELD.flag, record.haptics, fallback.haptics),
      language: parser.field(FIELD.language, record.language, null) ?? fallback.language,
    };
  },
};
