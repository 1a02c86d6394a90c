import axe from 'axe-core';
import { visitEveryScreen } from './every-screen';
import { expect, test } from './fixtures';

for (const [theme, language, viewport] of [
  ['light', 'en', { width: 390, height: 844 }],
  ['dark', 'sk', { width: 320, height: 568 }],
]) {
  test(`axe finds no serious fault on any screen (${theme}, ${language})`, async ({
    phone,
    page,
  }) => {
    await page.setViewportSize(viewport);
    await page.addInitScript(axe.source);
    await visitEveryScreen(phone, { theme, language }, async (name) => {
      const { violations } = await page.evaluate(() => window.axe.run());
      const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          name,
        )
        .toEqual([]);
    });
  });
}
