import { expect, test as base } from '@playwright/test';
import { Phone } from '../browser/phone';
import { serveExport } from '../browser/serve';

export { expect };

/** Every test also fails on a console error, or on a request for anything but the app's own files. */
export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await serveExport();
      await provide(server);
      server.close();
    },
    { scope: 'worker' },
  ],
  async phone({ page, server }, provide) {
    const faults = [];
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    page.on('pageerror', (error) => faults.push(error.stack));
    page.on(
      'request',
      (request) => !request.url().startsWith(`${server.url}/`) && faults.push(request.url()),
    );
    await provide(await Phone.on(page, server.url));
    expect(faults).toEqual([]);
  },
});
