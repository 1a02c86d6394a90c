import * as fc from 'fast-check';
import { removeLine } from '@/lib/engine/edit';
import { keySequence } from './arbitraries';
import { fraction, inverse, negative, plus, rounded, same, times } from './fraction';
import { calculate, editStep, expressionLine, expressionRows, start } from './support';

const OPERATORS_BY_SIGN = { '+': 'add', '-': 'sub', '*': 'mul', '/': 'div' };

const sign = fc.constantFrom(...'++--*/');
const price = fc.integer({ min: 1, max: 99_999 }).map((cents) => String(cents / 100));
const entry = fc.record({ sign, price, percent: fc.constantFrom(false, false, true) });
const entries = fc.array(entry, { minLength: 2, maxLength: 8 });
const ending = fc.constantFrom('', ' +', ' * -', ' =');

const toScript = (list) =>
  list
    .map((item, index) => `${index > 0 ? item.sign : ''} ${item.price}${item.percent ? ' %' : ''}`)
    .join(' ');
const adds = (item, index) => index > 0 && '+-'.includes(item.sign);

/** The rules for precedence and percent, written again on exact fractions. */
function exactTotal(list) {
  const terms = [];
  for (const [index, item] of list.entries()) {
    const amount = fraction(item.percent ? `${item.price}e-2` : item.price);
    const signed = item.sign === '-' ? negative(amount) : amount;
    if (index === 0) terms.push(amount);
    else if (!adds(item, index))
      terms.push(times(terms.pop(), item.sign === '*' ? amount : inverse(amount)));
    else if (item.percent)
      terms.push(times(terms.splice(0).reduce(plus), plus(fraction('1'), signed)));
    else terms.push(signed);
  }
  return terms.reduce(plus);
}

async function expectAsIfTyped(original, end, edit, edited) {
  const app = await start();
  app.press(toScript(original) + end);
  app.tape.saveEdit(edit(app.state().calculation).calculation);
  expect(app.state().calculation).toEqual(calculate(toScript(edited) + end));
  expect(same(fraction(app.press('=')), rounded(exactTotal(edited)))).toBe(true);
}

test('a corrected number gives what typing the calculation afresh would', async () => {
  await fc.assert(
    fc.asyncProperty(
      entries,
      ending,
      fc.nat(),
      fc.record({ sign, price }),
      (list, end, pick, change) => {
        const index = pick % list.length;
        const draft = {
          valueText: change.price,
          operator: index > 0 ? OPERATORS_BY_SIGN[change.sign] : null,
        };
        return expectAsIfTyped(
          list,
          end,
          (calculation) => editStep(calculation, index, draft).edit,
          list.with(index, { ...list[index], ...change }),
        );
      },
    ),
  );
});

test('a removed line gives what typing the calculation without it would', async () => {
  await fc.assert(
    fc.asyncProperty(entries, ending, fc.nat(), (list, end, pick) => {
      const index = pick % list.length;
      let line = 0;
      const lineOf = list.map((item, at) => {
        const followsPercentage = list.slice(0, at).findLast(adds)?.percent;
        return adds(item, at) || followsPercentage ? ++line : line;
      });
      const rest = list.filter((_, at) => lineOf[at] !== lineOf[index]);
      fc.pre(rest.length > 0);
      const needsZero = lineOf[index] === 0 && (rest[0].sign !== '+' || rest[0].percent);
      return expectAsIfTyped(
        list,
        end,
        (calculation) => removeLine(calculation, index),
        needsZero ? [{ price: '0' }, ...rest] : rest,
      );
    }),
  );
});

test('a restart between any two keys changes no later result', async () => {
  await fc.assert(
    fc.asyncProperty(keySequence, fc.integer({ min: 1, max: 9 }), async (keys, period) => {
      const steady = await start();
      let interrupted = await start();
      for (const [index, key] of keys.entries()) {
        expect(interrupted.press(key)).toBe(steady.press(key));
        if (index % period !== 0) continue;
        interrupted = await interrupted.restart();
        if (steady.state().calculation.phase === 'failed') steady.press('UNDO');
        expect(interrupted.state().calculation).toEqual(steady.state().calculation);
        expect(interrupted.state().storageNotice).toBe(false);
      }
      expect(interrupted.state().recentResults).toEqual(steady.state().recentResults);
    }),
  );
});

test('the display shows the end of the expression, and leaves out only whole numbers', () => {
  const space = fc.record({
    width: fc.integer({ min: 260, max: 500 }),
    maxRows: fc.integer({ min: 1, max: 3 }),
    indent: fc.constantFrom(0, 50),
  });
  fc.assert(
    fc.property(
      fc.array(entry, { minLength: 1, maxLength: 14, size: 'max' }),
      ending,
      space,
      (list, end, room) => {
        const calculation = calculate(toScript(list) + end);
        const whole = expressionLine(calculation);
        const rows = expressionRows(calculation, [], room);
        const shown = rows.join('');
        expect(rows.length).toBeLessThanOrEqual(room.maxRows);
        expect(shown.split('(')).toHaveLength(shown.split(')').length);
        if (shown === whole) return;
        expect(shown).toMatch(/^\(*… [+−×÷] \d/);
        expect(whole.endsWith(shown.split('…')[1])).toBe(true);
      },
    ),
  );
});

test('rows break before a + or − where they can', () => {
  const rows = expressionRows(calculate('230 + 18.9 + 2 * 24.9 + 6 * 1.29 + 14'), [], {
    width: 230,
    maxRows: 2,
  });
  expect(rows).toEqual(['230 + 18.9 + 2 × 24.9', ' + 6 × 1.29 + 14']);
});

test('a narrow row shrinks to show its last number', () => {
  const rows = expressionRows(calculate('230 + 12.5663706144'), [], {
    width: 196,
    maxRows: 1,
    indent: 45,
  });
  expect(rows).toEqual(['… + 12.5663706144']);
});
