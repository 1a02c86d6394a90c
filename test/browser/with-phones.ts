import { chromium } from '@playwright/test';
import { chromiumOptions } from '@/scripts/chromium';
import { Phone, PHONE } from './phone';
import { serveExport } from './serve';

/** For scripts outside the test runner: hands `work` a way to run steps on a phone with nothing stored. */
export async function withPhones(work) {
  const browser = await chromium.launch(chromiumOptions());
  try {
    await work(async (steps, folder) => {
      const server = await serveExport(folder);
      const page = await browser.newPage(PHONE);
      try {
        return await steps(await Phone.on(page, server.url));
      } finally {
        await page.close();
        server.close();
      }
    });
  } finally {
    await browser.close();
  }
}
