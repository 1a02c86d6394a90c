/** Writes the font of shape icons. Glyphs are drawn as strokes on a 24 by 24 square, y downwards. */
import { writeFileSync } from 'node:fs';
import svg2ttf from 'svg2ttf';
import { SHAPE_GLYPHS, SHAPE_IDS, type ShapeId } from '@/constants/shape-drawings';

type Point = [number, number];
/** A loop whose left side is outlined. A stroke is a loop and its reverse, or one out and back. */
type Loop = Point[];

const SQUARE = 24;
const UNITS_PER_EM = 2400;
const HALF_STROKE = 0.8;

function points(text: string): Point[] {
  return text.split(' ').map((pair) => pair.split(',').map(Number) as Point);
}

function arc([x, y]: Point, [radiusX, radiusY]: Point, from: number, to: number): Point[] {
  const steps = Math.max(1, Math.round((Math.abs(to - from) / Math.PI) * 24));
  return Array.from({ length: steps + 1 }, (_, step) => {
    const angle = from + ((to - from) * step) / steps;
    return [x + radiusX * Math.cos(angle), y + radiusY * Math.sin(angle)];
  });
}

const closed = (corners: Point[]): Loop[] => [corners, corners.toReversed()];
const open = (corners: Point[]): Loop[] => [[...corners, ...corners.slice(1, -1).reverse()]];
const polygon = (text: string): Loop[] => closed(points(text));
const ellipse = (centre: Point, radii: Point): Loop[] =>
  closed(arc(centre, radii, 0, 2 * Math.PI).slice(1));

const STROKES: Record<ShapeId, Loop[]> = {
  circle: ellipse([12, 12], [8.5, 8.5]),
  triangle: polygon('3,19 10.5,4.5 21,19'),
  'right-triangle': [...polygon('5,4.5 20,19.5 5,19.5'), ...open(points('5,14.5 10,14.5 10,19.5'))],
  square: polygon('4.5,4.5 19.5,4.5 19.5,19.5 4.5,19.5'),
  rectangle: polygon('2.5,7 21.5,7 21.5,17 2.5,17'),
  rhombus: polygon('12,2.5 18.5,12 12,21.5 5.5,12'),
  parallelogram: polygon('7,6.5 22,6.5 17,17.5 2,17.5'),
  trapezoid: polygon('7.5,6.5 16.5,6.5 21.5,17.5 2.5,17.5'),
  cylinder: [
    ...ellipse([12, 6], [7, 3]),
    ...open([[19, 6], ...arc([12, 18], [7, 3], 0, Math.PI), [5, 6]]),
  ],
};

/** Follows a loop at half a stroke's distance: round on the outside of a turn, mitred inside. */
function outline(loop: Loop): Point[] {
  const heading = (from: Point, to: Point): number => Math.atan2(to[1] - from[1], to[0] - from[0]);
  return loop.flatMap((corner, index) => {
    const arriving = heading(loop.at(index - 1) ?? corner, corner);
    const leaving = heading(corner, loop[(index + 1) % loop.length] ?? corner);
    const bend = Math.atan2(Math.sin(leaving - arriving), Math.cos(leaving - arriving));
    const turn = Math.abs(bend) > 3.14 ? Math.PI : bend;
    const side = arriving - Math.PI / 2;
    if (turn > 0) return arc(corner, [HALF_STROKE, HALF_STROKE], side, side + turn);
    const mitre = HALF_STROKE / Math.cos(turn / 2);
    return arc(corner, [mitre, mitre], side + turn / 2, side + turn / 2).slice(1);
  });
}

function glyph(id: ShapeId): string {
  const scale = UNITS_PER_EM / SQUARE;
  const inFontUnits = ([x, y]: Point): string =>
    `${Math.round(x * scale)} ${Math.round((SQUARE - y) * scale)}`;
  const path = STROKES[id].map((loop) => `M${outline(loop).map(inFontUnits).join('L')}Z`).join('');
  return `<glyph glyph-name="${id}" unicode="&#${SHAPE_GLYPHS[id]};" d="${path}"/>`;
}

const font = `<svg xmlns="http://www.w3.org/2000/svg"><defs>
  <font id="OktavoShapes" horiz-adv-x="${UNITS_PER_EM}">
    <font-face font-family="OktavoShapes" units-per-em="${UNITS_PER_EM}" ascent="${UNITS_PER_EM}" descent="0"/>
    <missing-glyph horiz-adv-x="0"/>
    ${SHAPE_IDS.map(glyph).join('')}
  </font>
</defs></svg>`;

// A fixed timestamp keeps the file the same from run to run.
writeFileSync(
  'assets/fonts/OktavoShapes.ttf',
  svg2ttf(font, { ts: 0, description: 'Oktavo shape icons', url: ' ' }).buffer,
);
