/** Builds what the app stores, for tests that start from keys or settings already saved. */
const EMPTY = { type: 'empty', value: null, label: null, op: null, memValue: null, colorIndex: 0 };

export const numberKey = (value, label = null, colorIndex = 0) => ({
  type: 'number',
  value,
  label,
  colorIndex,
});
export const functionKey = (op, colorIndex = 0) => ({ type: 'function', op, colorIndex });
export const memKey = (memValue = null, colorIndex = 0) => ({ type: 'mem', memValue, colorIndex });

export function storedKeys(...keys) {
  return Array.from({ length: 8 }, (_, slot) => ({ slot, ...EMPTY, ...keys[slot] }));
}

export function storedSettings(changes = {}) {
  return {
    theme: 'system',
    displaySize: 'medium',
    leftHanded: false,
    sound: true,
    haptics: true,
    language: 'en',
    ...changes,
  };
}

export function storedResults(count) {
  return Array.from({ length: count }, (_, index) => ({
    expression: [`${index + 12}.5 × `, { label: 'Hour' }],
    operands: 2,
    result: String((index + 12.5) * 32),
  }));
}

/** Strings stand as they are, so that a test can store corrupt text. */
export function asStoredTexts(stored) {
  return Object.entries(stored).map(([key, value]) => [
    key,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
}

export function tilersKeys(language = 'en') {
  const [vat, tile, hour] =
    language === 'sk' ? ['DPH', 'Dlažba', 'Hodina'] : ['VAT', 'Tile', 'Hour'];
  return storedKeys(
    numberKey('1.23', vat, 6),
    numberKey('24.9', tile, 2),
    numberKey('32', hour, 2),
    memKey('461.895', 4),
    functionKey('percent', 7),
    functionKey('sqrt', 7),
    functionKey('square', 7),
  );
}

/** An unfinished sum of different prices, one to a line. */
export function storedSum(lines) {
  const steps = Array.from({ length: lines }, (_, line) => [
    line > 0 ? 'add' : null,
    `${line % 97}.${line % 9}5`,
  ]);
  return { phase: 'draft', steps, pending: null };
}

/** A hundred results with their calculations, which come close to the most that is stored. */
export function storedFullResults() {
  const calculation = JSON.stringify({ ...storedSum(115), phase: 'finished' });
  return storedResults(100).map((item) => ({ ...item, lines: 115, calculation }));
}
