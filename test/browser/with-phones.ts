import { chromium } from '@playwright/test';
import { chromiumOptions } from '@/scripts/chromium';
import { Phone, PHONE } from './phone';
import { serveExport } from './serve';

/** For scripts outside the test runner: hands `work` a way to run steps on a phone with nothing stored. */
export async function withPhones(work) {
  const server = await serveExport();
  const browser = await chromium.launch(chromiumOptions());
  try {
    await work(async (steps) => {
      const page = await browser.newPage(PHONE);
      const outcome = await steps(await Phone.on(page, server.url));
      await page.close();
      return outcome;
    });
  } finally {
    await browser.close();
    server.close();
  }
}
