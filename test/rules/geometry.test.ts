import * as fc from 'fast-check';
import { SHAPE_DRAWINGS, SHAPE_IDS } from '@/constants/shape-drawings';
import { formatAmount } from '@/lib/engine/format';
import {
  disagreementText,
  fieldError,
  fieldHelperText,
  withoutPrematureErrors,
} from '@/lib/geometry/field-text';
import { quantityOf, SHAPES } from '@/lib/geometry/shapes';
import { solveForm } from '@/lib/geometry/solve-form';
import { english, plain, readCases } from './support';

function solve(shapeId, quantityId, filled) {
  const texts = Object.fromEntries(filled.split(' ').map((pair) => pair.split('=')));
  return solveForm(shapeId, quantityOf(shapeId, quantityId), texts, 'en');
}

const messages = ({ fields }) =>
  fields
    .filter(({ error }) => error)
    .map((field) => `${field.letter}: ${fieldError(field, english)}`);

test.each(readCases('shapes'))('%s %s with %s is %s', (shapeId, quantityId, filled, expected) => {
  const form = solve(shapeId, quantityId, filled);
  expect(form.result ? plain(formatAmount(form.result)) : 'refused').toBe(expected);
  expect(messages(form)).toHaveLength(expected === 'refused' ? 1 : 0);
});

test.each([
  ['circle', 'area', 'r=0', /^r: Must be greater than 0/],
  ['circle', 'area', 'r=2e9', /^r: At most/],
  ['circle', 'area', 'r=3m', /^r: Leave out letters/],
  ['cylinder', 'volume', 'r=1e-60 h=1', /^r: So small/],
  ['triangle', 'perimeter', 'a=10 b=2 c=1', /^a: Triangle inequality.*b \+ c/],
  ['triangle', 'area', 'a=1 b=2 c=10 h=1', /^c: Triangle inequality/],
  ['triangle', 'area', 'a=100 b=50 h=102.1', /^h: .*exceed a/],
  ['rhombus', 'perimeter', 'a=5 h=x', /^h: That is not a number/],
  ['trapezoid', 'perimeter', 'a=1 b=2 c=3 d=6', /^d: The sides/],
])('%s %s with %s blames one field', (shapeId, quantityId, filled, message) => {
  const form = solve(shapeId, quantityId, filled);
  expect(messages(form)).toEqual([expect.stringMatching(message)]);
  expect(form.result).toBeNull();
});

test.each([
  ['triangle', 'area', 'a=100 b=50 h=102', '2550'],
  ['triangle', 'area', 'a=1e9 b=1e-90 c=1e9', '5e-82'],
  ['right-triangle', 'area', 'a=3 b=4', '6'],
  ['right-triangle', 'perimeter', 'a=3 b=4', '12'],
  ['triangle', 'hypotenuse', 'a=3 b=4 c=100 h=x', '5'],
])('%s %s with %s is %s', (shapeId, quantityId, filled, expected) => {
  expect(plain(formatAmount(solve(shapeId, quantityId, filled).result))).toBe(expected);
});

test('an empty needed field gives no result and no message', () => {
  const form = solve('rectangle', 'area', 'a=3');
  expect([form.result, messages(form)]).toEqual([null, []]);
});

test('fields that the formula does not need are optional', () => {
  const optional = (form) =>
    form.fields.filter((field) => field.optional).map(({ letter }) => letter);
  expect(optional(solve('trapezoid', 'area', ''))).toEqual(['b', 'd']);
  expect(optional(solve('triangle', 'area', ''))).toEqual(['h']);
  expect(optional(solve('triangle', 'area', 'h=2'))).toEqual(['a', 'c']);
});

test('a radius shows its diameter, and says when a mark was taken as decimal', () => {
  const [radius] = solve('circle', 'area', 'r=1,250').fields;
  expect(fieldHelperText(radius, english)).toBe('Read as the decimal 1.250\ndiameter 2.5');
});

test.each(SHAPE_IDS)('the drawing of the %s marks every dimension of its form', (shapeId) => {
  const letters = solve(shapeId, undefined, '').fields.map(({ letter }) => letter);
  expect(SHAPE_DRAWINGS[shapeId].marks.map(({ letter }) => letter)).toEqual(
    expect.arrayContaining(letters),
  );
});

test('scaling every length by k scales a length by k, an area by k² and a volume by k³', () => {
  const POWERS = { area: 2, surface: 2, lateral: 2, volume: 3 };
  const forms = SHAPE_IDS.flatMap((shapeId) =>
    SHAPES[shapeId].quantities.map(({ id }) => [shapeId, id]),
  );
  const side = fc.integer({ min: 1000, max: 1999 });
  const lengths = fc.record({
    a: side,
    b: side,
    c: side,
    d: side,
    r: side,
    h: fc.integer({ min: 1, max: 1000 }),
  });
  fc.assert(
    fc.property(
      fc.constantFrom(...forms),
      lengths,
      fc.integer({ min: 2, max: 999 }),
      fc.boolean(),
      ([shapeId, id], millimetres, k, byHeron) => {
        const used = Object.entries(millimetres).filter(
          ([letter]) => !(byHeron && shapeId === 'triangle' && letter === 'h'),
        );
        const at = (scale) =>
          solve(
            shapeId,
            id,
            used.map(([letter, length]) => `${letter}=${length * scale}e-3`).join(' '),
          ).result;
        expect(formatAmount(at(k), 30)).toBe(formatAmount(at(1).times(k ** (POWERS[id] ?? 1)), 30));
      },
    ),
  );
});

test('Heron agrees with base and height on right triangles', () => {
  const whole = fc.integer({ min: 1, max: 9999 });
  fc.assert(
    fc.property(whole, whole, (n, step) => {
      const m = n + step;
      const [a, b, c] = [m * m - n * n, 2 * m * n, m * m + n * n].map((length) => `${length}e-3`);
      const area = (filled) => formatAmount(solve('triangle', 'area', filled).result, 30);
      expect(area(`a=${a} b=${b} c=${c}`)).toBe(area(`b=${b} h=${a}`));
    }),
  );
});

test.each([
  ['triangle', 'area', 'a=3 b=4 c=5 h=0.3', 'The three sides give 6. Check h.'],
  ['triangle', 'perimeter', 'a=3 b=4 c=5 h=2.8', 'The sides give a height of 3. Check h.'],
  ['triangle', 'area', 'a=3 b=4 c=5 h=2.9', null],
  ['trapezoid', 'area', 'a=10 c=4 b=5 d=5 h=3.7', 'The sides give a height of 4. Check h.'],
  ['trapezoid', 'area', 'a=10 c=4 b=5 d=5 h=3.9', null],
  [
    'trapezoid',
    'perimeter',
    'a=5 c=4 b=3 d=6',
    'The legs differ by 3, more than the bases do. Check b and d.',
  ],
  ['trapezoid', 'area', 'a=4 c=4 b=3 d=3.02 h=3', null],
  ['trapezoid', 'area', 'a=4 c=4.03 b=3 d=3.02 h=3', null],
])('%s %s with %s can be sent, and its note is %s', (shapeId, quantityId, filled, note) => {
  const { result, disagreement } = solve(shapeId, quantityId, filled);
  expect(result).not.toBeNull();
  expect(disagreement && disagreementText(disagreement, english)).toBe(note);
});

test('needed fields come first, and typing moves none', () => {
  const order = (...form) =>
    solve(...form)
      .fields.map(({ letter }) => letter)
      .join('');
  expect(order('trapezoid', 'area', '')).toBe('achbd');
  expect(order('triangle', 'area', 'h=2')).toBe(order('triangle', 'area', ''));
});

test.each([
  ['a=30 b=40 c=5', 0],
  ['a=30 b=40 c=500', 1],
])('while c is being typed, %s shows %i errors', (filled, count) => {
  const fields = withoutPrematureErrors(solve('triangle', 'area', filled).fields, 'c');
  expect(messages({ fields })).toHaveLength(count);
});
