/** Rules that detect an impossible shape. Each applies only once the lengths it compares are known. */
import type { Lengths, Letter } from './dimensions';

export type LimitError = {
  code: 'triangleInequality' | 'sideTooLong' | 'heightTooLong';
  letter: Letter;
  /** What the length at fault was compared with, such as `a + b`. */
  bound: string;
};
export type Limit = (lengths: Partial<Lengths>) => LimitError | null;

/** Honest tape measurements never agree exactly. */
export const TAPE_TOLERANCE = '1.02';

export function heightWithin(side: Letter, tolerance: string = '1'): Limit {
  return ({ h, [side]: length }) =>
    length && h?.greaterThan(length.times(tolerance))
      ? { code: 'heightTooLong', letter: 'h', bound: side }
      : null;
}

export function sidesMeet(letters: Letter[], code: LimitError['code']): Limit {
  return (lengths) => {
    const sides = letters.flatMap((letter) => {
      const length = lengths[letter];
      return length ? [{ letter, length }] : [];
    });
    const [longest, ...others] = sides.sort((one, other) => other.length.comparedTo(one.length));
    if (!longest || sides.length < letters.length) return null;
    // Subtracting from the longest down keeps a tiny side that a sum would round away.
    const excess = others.reduce((rest, side) => rest.minus(side.length), longest.length);
    if (excess.lessThan(0)) return null;
    const bound = letters.filter((letter) => letter !== longest.letter).join(' + ');
    return { code, letter: longest.letter, bound };
  };
}
