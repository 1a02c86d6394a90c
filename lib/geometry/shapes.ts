/** The table that drives the Shape Form: each shape's dimensions, limits and formulas. */
import type { ShapeId } from '@/constants/shape-drawings';
import { type Amount, PI } from '@/lib/engine/arithmetic';
import type { Dimension, Lengths, Letter } from './dimensions';
import { type CrossCheck, crossCheckTrapezoid, crossCheckTriangle } from './disagreements';
import { heronArea } from './heron';
import { heightWithin, type Limit, sidesMeet, TAPE_TOLERANCE } from './limits';

export const QUANTITY_IDS = [
  'area',
  'perimeter',
  'circumference',
  'hypotenuse',
  'diagonal',
  'volume',
  'surface',
  'lateral',
] as const;
export type QuantityId = (typeof QUANTITY_IDS)[number];

export type Formula = {
  /** A formula too long for one line goes by its name. */
  written: string | { name: 'heron' };
  needs: Letter[];
  compute: (lengths: Lengths) => Amount;
};

export type Quantity = {
  id: QuantityId;
  formula: Formula;
  /** Used instead when the height is filled in. */
  withHeight?: Formula;
  /** A special case of the shape, with its own drawing and fewer dimensions. */
  figure?: { id: ShapeId; dimensions: Dimension[] };
};

type Shape = {
  dimensions: Dimension[];
  quantities: [Quantity, ...Quantity[]];
  limits?: Limit[];
  crossCheck?: CrossCheck;
};

/** The types let `compute` read only the lengths that it says it needs. */
function formula<Needed extends Letter>(
  written: Formula['written'],
  needs: Needed[],
  compute: (lengths: Pick<Lengths, NoInfer<Needed>>) => Amount,
): Formula {
  return { written, needs, compute };
}

const hypotenuse = (a: Amount, b: Amount): Amount => a.pow(2).plus(b.pow(2)).sqrt();

const HERON = formula({ name: 'heron' }, ['a', 'b', 'c'], ({ a, b, c }) => heronArea(a, b, c));
const PYTHAGORAS = formula('√(a² + b²)', ['a', 'b'], ({ a, b }) => hypotenuse(a, b));
const FOUR_SIDES = formula('4a', ['a'], ({ a }) => a.times(4));
const TWO_PAIRS = formula('2(a + b)', ['a', 'b'], ({ a, b }) => a.plus(b).times(2));
const SIDE_BY_HEIGHT = formula('a · h', ['a', 'h'], ({ a, h }) => a.times(h));

const LEGS: Dimension[] = [
  ['a', 'leg'],
  ['b', 'leg'],
];

const TRIANGLE: Shape = {
  dimensions: [
    ['a', 'side'],
    ['b', 'base'],
    ['c', 'side'],
    ['h', 'height'],
  ],
  quantities: [
    {
      id: 'area',
      formula: HERON,
      withHeight: formula('b · h / 2', ['b', 'h'], ({ b, h }) => b.times(h).div(2)),
    },
    {
      id: 'perimeter',
      formula: formula('a + b + c', ['a', 'b', 'c'], ({ a, b, c }) => a.plus(b).plus(c)),
    },
    {
      id: 'hypotenuse',
      formula: PYTHAGORAS,
      figure: { id: 'right-triangle', dimensions: LEGS },
    },
  ],
  limits: [
    sidesMeet(['a', 'b', 'c'], 'triangleInequality'),
    heightWithin('a', TAPE_TOLERANCE),
    heightWithin('c', TAPE_TOLERANCE),
  ],
  crossCheck: crossCheckTriangle,
};

export const SHAPES: Record<ShapeId, Shape> = {
  circle: {
    dimensions: [['r', 'radius']],
    quantities: [
      { id: 'area', formula: formula('πr²', ['r'], ({ r }) => PI.times(r).times(r)) },
      { id: 'circumference', formula: formula('2πr', ['r'], ({ r }) => PI.times(r).times(2)) },
    ],
  },
  triangle: TRIANGLE,
  'right-triangle': {
    dimensions: LEGS,
    quantities: [
      { id: 'hypotenuse', formula: PYTHAGORAS },
      { id: 'area', formula: formula('a · b / 2', ['a', 'b'], ({ a, b }) => a.times(b).div(2)) },
      {
        id: 'perimeter',
        formula: formula('a + b + √(a² + b²)', ['a', 'b'], ({ a, b }) =>
          a.plus(b).plus(hypotenuse(a, b)),
        ),
      },
    ],
  },
  square: {
    dimensions: [['a', 'side']],
    quantities: [
      { id: 'area', formula: formula('a²', ['a'], ({ a }) => a.pow(2)) },
      { id: 'perimeter', formula: FOUR_SIDES },
      { id: 'diagonal', formula: formula('a√2', ['a'], ({ a }) => a.pow(2).times(2).sqrt()) },
    ],
  },
  rectangle: {
    dimensions: [
      ['a', 'side'],
      ['b', 'side'],
    ],
    quantities: [
      { id: 'area', formula: formula('a · b', ['a', 'b'], ({ a, b }) => a.times(b)) },
      { id: 'perimeter', formula: TWO_PAIRS },
      { id: 'diagonal', formula: PYTHAGORAS },
    ],
  },
  rhombus: {
    dimensions: [
      ['a', 'side'],
      ['h', 'height'],
    ],
    quantities: [
      { id: 'area', formula: SIDE_BY_HEIGHT },
      { id: 'perimeter', formula: FOUR_SIDES },
    ],
    limits: [heightWithin('a')],
  },
  parallelogram: {
    dimensions: [
      ['a', 'base'],
      ['b', 'side'],
      ['h', 'height'],
    ],
    quantities: [
      { id: 'area', formula: SIDE_BY_HEIGHT },
      { id: 'perimeter', formula: TWO_PAIRS },
    ],
    limits: [heightWithin('b')],
  },
  trapezoid: {
    dimensions: [
      ['a', 'base'],
      ['c', 'base'],
      ['b', 'arm'],
      ['d', 'arm'],
      ['h', 'height'],
    ],
    quantities: [
      {
        id: 'area',
        formula: formula('(a + c) · h / 2', ['a', 'c', 'h'], ({ a, c, h }) =>
          a.plus(c).times(h).div(2),
        ),
      },
      {
        id: 'perimeter',
        formula: formula('a + b + c + d', ['a', 'b', 'c', 'd'], ({ a, b, c, d }) =>
          a.plus(b).plus(c).plus(d),
        ),
      },
    ],
    limits: [
      sidesMeet(['a', 'b', 'c', 'd'], 'sideTooLong'),
      heightWithin('b', TAPE_TOLERANCE),
      heightWithin('d', TAPE_TOLERANCE),
    ],
    crossCheck: crossCheckTrapezoid,
  },
  cylinder: {
    dimensions: [
      ['r', 'radius'],
      ['h', 'height'],
    ],
    quantities: [
      {
        id: 'volume',
        formula: formula('πr²h', ['r', 'h'], ({ r, h }) => PI.times(r).times(r).times(h)),
      },
      {
        id: 'surface',
        formula: formula('2πr(r + h)', ['r', 'h'], ({ r, h }) =>
          PI.times(r).times(2).times(r.plus(h)),
        ),
      },
      {
        id: 'lateral',
        formula: formula('2πrh', ['r', 'h'], ({ r, h }) => PI.times(r).times(2).times(h)),
      },
    ],
  },
};

/** The quantity with this id, or else the shape's first. */
export function quantityOf(shapeId: ShapeId, id?: QuantityId): Quantity {
  const { quantities } = SHAPES[shapeId];
  return quantities.find((quantity) => quantity.id === id) ?? quantities[0];
}
