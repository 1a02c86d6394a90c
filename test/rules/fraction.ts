/** Exact fractions on BigInt. They share nothing with the engine, which is tested against them. */
const abs = (n) => (n < 0n ? -n : n);

export function fraction(text) {
  const [mantissa, exponent = '0'] = text.split('e');
  const [whole, decimals = ''] = mantissa.split('.');
  return shift([BigInt(whole + decimals), 1n], Number(exponent) - decimals.length);
}

const shift = ([n, d], places) =>
  places < 0 ? [n, d * 10n ** BigInt(-places)] : [n * 10n ** BigInt(places), d];
export const plus = ([a, b], [c, d]) => [a * d + c * b, b * d];
export const times = ([a, b], [c, d]) => [a * c, b * d];
export const negative = ([n, d]) => [-n, d];
export const inverse = ([n, d]) => (n < 0n ? [-d, -n] : [d, n]);
export const same = ([a, b], [c, d]) => a * d === c * b;

/** To twelve significant digits, half away from zero. */
export function rounded([n, d]) {
  if (n === 0n) return [0n, 1n];
  let places = 12 - (String(abs(n)).length - String(d).length);
  const whole = ([top, bottom]) => top / bottom;
  if (whole(shift([abs(n), d], places)) >= 10n ** 12n) places--;
  const digits = whole(plus(shift([abs(n), d], places), [1n, 2n]));
  return shift([n < 0n ? -digits : digits, 1n], -places);
}
