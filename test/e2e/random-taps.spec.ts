import * as fc from 'fast-check';
import formatTwo from '../fixtures/format-2.json';
import { tilersKeys } from '../stored-data';
import { expect, test } from './fixtures';

const TAPS = Number(process.env.TAPS ?? 400);
const TAPS_PER_START = 100;
const TAPS_PER_TURN = 70;
const STORAGE_KEYS = ['progKeys', 'basePlacements', 'settings', 'recentResults', 'calculation'];

const move = fc.record({
  control: fc.nat(),
  onKeypad: fc.boolean(),
  dwell: fc.nat(39).map((roll) => (roll === 0 ? 550 : 0)),
  text: fc.constantFrom('2', '3,5', '0', '12.5', 'DPH', '-1', '1 000'),
});

/** The middles of the controls that a finger can reach now, keys apart from the rest. */
function reachableControls() {
  return [
    ...document.querySelectorAll('button, input, [role=radio], [data-testid=result]'),
  ].flatMap((control) => {
    const box = control.getBoundingClientRect();
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    const isKey = /^(key|prog|place)-/.test(control.dataset.testid);
    return control.contains(document.elementFromPoint(x, y))
      ? [{ x, y, isKey, isField: control.type === 'text' }]
      : [];
  });
}

test('random taps with restarts and rotations break nothing and lose nothing', async ({
  phone,
  page,
}) => {
  test.setTimeout(TAPS * 600);
  const stored = () => Promise.all(STORAGE_KEYS.map((key) => phone.stored(key)));
  await phone.open({
    progKeys: tilersKeys(),
    calculation: formatTwo.calculation,
    recentResults: formatTwo.recentResults,
  });
  await phone.tap('open-tape');
  const moves = fc.sample(move, {
    seed: Number(process.env.SEED ?? 8),
    numRuns: TAPS,
    unbiased: true,
  });
  for (const [index, { control, onKeypad, dwell, text }] of moves.entries()) {
    const controls = await page.evaluate(reachableControls);
    expect(controls.length).toBeGreaterThan(0);
    const preferred = controls.filter(({ isKey }) => isKey === onKeypad);
    const { x, y, isField } =
      preferred[control % preferred.length] ?? controls[control % controls.length];
    await phone.touchAt({ x, y }, dwell);
    if (isField) await page.keyboard.type(text);
    expect(await page.locator('#root').textContent()).not.toMatch(/NaN|Infinity|undefined|missing/);
    expect(await phone.get('try-again').count()).toBe(0);

    if ((index + 1) % TAPS_PER_TURN === 0) {
      const { width, height } = page.viewportSize();
      await page.setViewportSize({ width: height, height: width });
    }

    if ((index + 1) % TAPS_PER_START === 0) {
      const before = await stored();
      await phone.restart();
      await expect(phone.get('notice')).toHaveCount(0);
      expect(await stored()).toEqual(before);
    }
  }
});
