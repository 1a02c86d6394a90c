import type { Amount } from '@/lib/engine/arithmetic';

export const DIMENSION_LETTERS = ['a', 'b', 'c', 'd', 'h', 'r'] as const;
export type Letter = (typeof DIMENSION_LETTERS)[number];

/** A `leg` is a right triangle's and an `arm` is a trapezoid's: Slovak has a word for each. */
export type DimensionRole = 'side' | 'base' | 'height' | 'radius' | 'leg' | 'arm';

export type Dimension = readonly [Letter, DimensionRole];
export type Lengths = Record<Letter, Amount>;
