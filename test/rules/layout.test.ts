import * as fc from 'fast-check';
import { BASE_KEY_IDS } from '@/lib/keypad/base-keys';
import { cellAt, gridExtent, positionAt } from '@/lib/keypad/grid';
import { DEFAULT_PLACEMENTS, swapInto } from '@/lib/keypad/placements';
import { getCalculatorLayout } from '@/lib/layout/calculator-layout';
import { getDisplayLayout } from '@/lib/layout/display-layout';
import { DISPLAY_SIZES } from '@/lib/settings';

const POSITIONS = [...Array(20).keys()].filter((position) => position !== 17);
const anyScreen = fc.record({
  width: fc.integer({ min: 300, max: 2000 }),
  height: fc.integer({ min: 240, max: 1400 }),
});

test('the default layout reads row by row', () => {
  expect(DEFAULT_PLACEMENTS.map(({ keyId }) => keyId).join(' ')).toBe(
    'clear back sign div d7 d8 d9 mul d4 d5 d6 sub d1 d2 d3 add d0 dot eq',
  );
  expect(DEFAULT_PLACEMENTS.map(({ position }) => position)).toEqual(POSITIONS);
});

test('after any swaps all nineteen keys are there once', () => {
  const swap = fc.tuple(fc.constantFrom(...BASE_KEY_IDS), fc.integer({ min: -2, max: 22 }));
  fc.assert(
    fc.property(fc.array(swap, { maxLength: 40 }), (swaps) => {
      const placements = swaps.reduce(
        (current, move) => swapInto(current, ...move),
        DEFAULT_PLACEMENTS,
      );
      expect(placements.map(({ keyId }) => keyId)).toEqual(BASE_KEY_IDS);
      expect(placements.map(({ position }) => position).sort((a, b) => a - b)).toEqual(POSITIONS);
    }),
  );
});

test.each([false, true])(
  'both ends of each cell lead back to its position (mirrored: %s)',
  (mirrored) => {
    const grid = getCalculatorLayout({ width: 390, height: 844 }, mirrored).baseGrid;
    for (const position of POSITIONS) {
      const { left, top, width, height } = cellAt(position, grid);
      expect(positionAt({ x: left + 1, y: top + 1 }, grid)).toBe(position);
      expect(positionAt({ x: left + width - 1, y: top + height - 1 }, grid)).toBe(position);
    }
    expect(positionAt({ x: 10, y: -1 }, grid)).toBeNull();
    expect(positionAt({ x: gridExtent(grid).width, y: 10 }, grid)).toBeNull();
  },
);

test('on any screen keys are 40 high or more, and all fits unless it scrolls', () => {
  fc.assert(
    fc.property(anyScreen, (screen) => {
      const { display, progGrid, baseGrid, twoPanes, scrolls } = getCalculatorLayout(screen, false);
      const { gap } = baseGrid;
      const stack =
        display.height +
        44 +
        2 * gap +
        gridExtent(progGrid).height +
        (twoPanes ? 0 : gridExtent(baseGrid).height);
      expect(Math.min(progGrid.rowHeight, baseGrid.rowHeight) - gap).toBeGreaterThanOrEqual(40);
      expect(display.height).toBeGreaterThan(129.99);
      expect(scrolls || stack <= screen.height).toBe(true);
    }),
  );
});

test('on any screen the three display sizes differ visibly', () => {
  fc.assert(
    fc.property(anyScreen, (screen) => {
      const { display } = getCalculatorLayout(screen, false);
      const [large, medium, small] = DISPLAY_SIZES.map(
        (size) => getDisplayLayout(display, size).result.fontSize,
      );
      expect(Math.min(large / medium, medium / small)).toBeGreaterThanOrEqual(1.18);
    }),
  );
});

test.each([
  [390, 844, 'medium', 2],
  [390, 844, 'large', 2],
  [320, 568, 'medium', 1],
])('at %i×%i the %s expression has %i rows', (width, height, size, rows) => {
  const { display } = getCalculatorLayout({ width, height }, false);
  expect(getDisplayLayout(display, size).expression.maxRows).toBe(rows);
});
