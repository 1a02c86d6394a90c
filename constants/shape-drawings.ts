/** Each shape's diagram, in the order of the shape row. Paths are SVG, on a 240 by 150 canvas. */
type Mark = {
  letter: string;
  path: string;
  /** The middle of the letter. */
  at: [number, number];
  /** A helper line, such as a height, rather than an edge. */
  guide?: boolean;
};
export type Drawing = { outline: string; detail?: string; hidden?: string; marks: Mark[] };

export const DRAWING_VIEW_BOX = '0 0 240 150';

export const SHAPE_DRAWINGS = {
  circle: {
    outline: 'M58 75a62 62 0 1 0 124 0a62 62 0 1 0-124 0Z',
    detail: 'M118.5 75a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0-3 0',
    marks: [{ letter: 'r', path: 'M120 75H182', at: [150, 61], guide: true }],
  },
  triangle: {
    outline: 'M30 120H210L90 10Z',
    detail: 'M90 110h10v10',
    marks: [
      { letter: 'a', path: 'M30 120L90 10', at: [45, 58] },
      { letter: 'b', path: 'M30 120H210', at: [120, 136] },
      { letter: 'c', path: 'M90 10L210 120', at: [164, 55] },
      { letter: 'h', path: 'M90 10V120', at: [103, 76], guide: true },
    ],
  },
  'right-triangle': {
    outline: 'M50 12V120H205Z',
    detail: 'M50 106h14v14',
    marks: [
      { letter: 'a', path: 'M50 12V120', at: [35, 68] },
      { letter: 'b', path: 'M50 120H205', at: [124, 136] },
      { letter: 'c', path: 'M50 12L205 120', at: [138, 52] },
    ],
  },
  square: {
    outline: 'M65 10H175V120H65Z',
    marks: [{ letter: 'a', path: 'M65 120H175', at: [120, 135] }],
  },
  rectangle: {
    outline: 'M35 18H200V118H35Z',
    marks: [
      { letter: 'a', path: 'M35 118H200', at: [118, 133] },
      { letter: 'b', path: 'M200 18V118', at: [216, 68] },
    ],
  },
  rhombus: {
    outline: 'M30 118H150L210 14H90Z',
    detail: 'M90 108h10v10',
    marks: [
      { letter: 'a', path: 'M30 118H150', at: [90, 134] },
      { letter: 'h', path: 'M90 14V118', at: [104, 66], guide: true },
    ],
  },
  parallelogram: {
    outline: 'M18 116H178L222 22H62Z',
    detail: 'M62 106h10v10',
    marks: [
      { letter: 'a', path: 'M18 116H178', at: [100, 132] },
      { letter: 'b', path: 'M178 116L222 22', at: [216, 76] },
      { letter: 'h', path: 'M62 22V116', at: [76, 68], guide: true },
    ],
  },
  trapezoid: {
    outline: 'M22 120H218L168 30H68Z',
    detail: 'M68 110h10v10',
    marks: [
      { letter: 'a', path: 'M22 120H218', at: [120, 135] },
      { letter: 'b', path: 'M218 120L168 30', at: [209, 68] },
      { letter: 'c', path: 'M68 30H168', at: [118, 14] },
      { letter: 'd', path: 'M22 120L68 30', at: [29, 68] },
      { letter: 'h', path: 'M68 30V120', at: [82, 74], guide: true },
    ],
  },
  cylinder: {
    outline: 'M58 32a56 26 0 0 1 112 0V118a56 26 0 0 1-112 0ZM170 32a56 26 0 0 1-112 0',
    detail: 'M112.5 32a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0-3 0M183 32h12M183 118h12',
    hidden: 'M58 118a56 26 0 0 1 112 0',
    marks: [
      { letter: 'r', path: 'M114 32H170', at: [131, 20], guide: true },
      { letter: 'h', path: 'M189 32V118', at: [204, 75], guide: true },
    ],
  },
} satisfies Record<string, Drawing>;

export type ShapeId = keyof typeof SHAPE_DRAWINGS;
export const SHAPE_IDS = Object.keys(SHAPE_DRAWINGS) as ShapeId[];

const PRIVATE_USE_AREA = 0xe000;

/** Where each shape's icon is in `assets/fonts/OktavoShapes.ttf`. */
export const SHAPE_GLYPHS = Object.fromEntries(
  SHAPE_IDS.map((id, index) => [id, PRIVATE_USE_AREA + index]),
) as Record<ShapeId, number>;
