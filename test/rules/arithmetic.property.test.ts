import * as fc from 'fast-check';
import { keySequence } from './arbitraries';
import { fraction, inverse, negative, plus, rounded, same, times } from './fraction';
import { calculate, expressionLine, resultLine, start } from './support';

test('no key sequence throws, or shows NaN, Infinity or a result of −0', async () => {
  await fc.assert(
    fc.asyncProperty(keySequence, async (keys) => {
      const app = await start();
      for (const key of keys) {
        const shown = app.press(key);
        const { calculation } = app.state();
        expect(shown).toMatch(
          /^(-?\d+(\.\d*)?(e-?\d+)?|Cannot divide by zero|Invalid input|Out of range)$/,
        );
        expect(expressionLine(calculation)).not.toMatch(/NaN|Infinity|undefined/);
        if (calculation.phase === 'finished') expect(shown).not.toBe('-0');
      }
    }),
  );
});

test('MEM changes only at a valid =, and then holds that result', async () => {
  await fc.assert(
    fc.asyncProperty(keySequence, async (keys) => {
      const app = await start();
      let lastResult = '0';
      for (const key of keys) {
        const shown = app.press(key);
        if (key === '=' && app.state().calculation.phase === 'finished') lastResult = shown;
      }
      expect(app.press('C MEM')).toBe(lastResult);
    }),
  );
});

const operand = fc.oneof(
  fc.constantFrom(
    '1',
    '3',
    '6',
    '7',
    '9',
    '11',
    '0.1',
    '0.3',
    '1.19',
    '1.000000000005',
    '99999999',
  ),
  fc.integer({ min: 1, max: 9_999_999 }).map((cents) => (cents / 100).toFixed(2)),
);
// Three factors of this size keep any remainder within the fifty orders of magnitude that are promised.
const term = fc
  .tuple(operand, fc.array(fc.tuple(fc.constantFrom('*', '/'), operand), { maxLength: 2 }))
  .map(([first, rest]) => ({
    script: [first, ...rest.flat()].join(' '),
    exact: rest.reduce(
      (product, [sign, text]) =>
        times(product, sign === '*' ? fraction(text) : inverse(fraction(text))),
      fraction(first),
    ),
  }));
const percentage = fc
  .integer({ min: 0, max: 150 })
  .map((rate) => ({ script: `${rate} %`, share: fraction(`${rate}e-2`) }));
const step = fc.tuple(
  fc.constantFrom('+', '-'),
  fc.oneof({ arbitrary: term, weight: 4 }, percentage),
  fc.constantFrom('', '', ' ='),
);

function expectExact(script, exact) {
  const calculation = calculate(`${script} =`);
  expect(same(fraction(resultLine(calculation)), rounded(exact))).toBe(true);
  expect(expressionLine(calculation).at(-1)).toBe(same(exact, rounded(exact)) ? '=' : '≈');
}

test('the digits shown are those of exact fractions', () => {
  fc.assert(
    fc.property(term, fc.array(step, { maxLength: 6 }), (first, steps) => {
      let { script, exact } = first;
      for (const [sign, next, pause] of steps) {
        const amount = next.share ? times(exact, next.share) : next.exact;
        exact = plus(exact, sign === '+' ? amount : negative(amount));
        script += `${pause} ${sign} ${next.script}`;
      }
      expectExact(script, exact);
    }),
  );
});

test('terms that cancel leave no residue, and do not swallow what is between them', () => {
  fc.assert(
    fc.property(term, term, operand, (cancelled, kept, divisor) => {
      const detour = `${cancelled.script} / ${divisor} * ${divisor}`;
      expectExact(`${detour} - ${cancelled.script}`, fraction('0'));
      expectExact(`${detour} + ${kept.script} - ${cancelled.script}`, kept.exact);
    }),
  );
});
