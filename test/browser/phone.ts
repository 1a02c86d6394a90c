import { setTimeout as sleep } from 'node:timers/promises';
import { keyTestIds } from '../key-script';
import { asStoredTexts } from '../stored-data';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
};

const HOLD_MS = 800;
const DRAG_STEPS = 8;

/** Uses the app as a finger does, through Chromium's own touch input. */
export class Phone {
  static async on(page, url) {
    return Object.assign(new Phone(), { page, url, cdp: await page.context().newCDPSession(page) });
  }

  async seed(stored) {
    await this.page.addInitScript((entries) => {
      if (sessionStorage.seeded) return;
      sessionStorage.seeded = true;
      for (const [key, text] of entries) localStorage.setItem(key, text);
    }, asStoredTexts(stored));
  }

  async open(stored = {}, path = '/') {
    await this.seed(stored);
    await this.page.goto(this.url + path);
    await this.ready();
  }

  async restart() {
    await this.page.goto(this.url);
    await this.ready();
  }

  /** The browser's own Back. Unlike `page.goBack`, it does not wait, since the app may refuse it. */
  async back() {
    const { entries, currentIndex } = await this.cdp.send('Page.getNavigationHistory');
    await this.cdp.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  }

  async ready() {
    await this.page.getByRole('button').first().waitFor();
    await this.page.evaluate(() => document.fonts.ready);
  }

  get(testId) {
    return this.page.getByTestId(testId);
  }

  stored(key) {
    return this.page.evaluate((name) => JSON.parse(localStorage.getItem(name)), key);
  }

  async centre(testId) {
    const { x, y, width, height } = await this.get(testId).boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }

  touch(type, ...touchPoints) {
    return this.cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  async touchAt(point, dwell = 0) {
    await this.touch('touchStart', point);
    await sleep(dwell);
    await this.touch('touchEnd');
  }

  async tap(...testIds) {
    for (const testId of testIds) await this.get(testId).tap();
  }

  /** Waits until no touch could be taken for the second half of a double tap. */
  async pause() {
    await this.get('double-tap-shield').waitFor({ state: 'detached' });
  }

  async press(script) {
    await this.get('key-eq').waitFor();
    await this.pause();
    for (const testId of keyTestIds(script)) {
      await this.get(testId).waitFor();
      await this.touchAt(await this.centre(testId));
    }
  }

  async hold(testId) {
    await this.pause();
    await this.touchAt(await this.centre(testId), HOLD_MS);
  }

  async fill(fields) {
    for (const [testId, text] of Object.entries(fields)) await this.get(testId).fill(text);
  }

  /** Opens a shape's form, types its dimensions in order, and sends the result. */
  async sendShape(shapeId, lengths) {
    await this.tap(`shape-${shapeId}`);
    await this.page.locator('input:focus').pressSequentially(lengths.join('\n'));
    await this.tap('form-send');
  }

  async slide(from, to, steps = DRAG_STEPS) {
    for (let step = 1; step <= steps; step++) {
      const along = (axis) => from[axis] + ((to[axis] - from[axis]) * step) / steps;
      await this.touch('touchMove', { x: along('x'), y: along('y') });
    }
  }

  /** Lifts a key in the Layout Editor and carries it to another key or a point. The finger stays down. */
  async carry(keyId, target) {
    const from = await this.centre(`place-${keyId}`);
    const to = typeof target === 'string' ? await this.centre(`place-${target}`) : target;
    await this.touch('touchStart', from);
    await sleep(HOLD_MS);
    await this.slide(from, to);
  }

  async drag(keyId, target, ending = 'touchEnd') {
    await this.carry(keyId, target);
    await this.touch(ending);
    await this.page.waitForFunction(
      (id) => getComputedStyle(document.querySelector(`[data-testid=glow-${id}]`)).opacity === '0',
      keyId,
    );
    await this.get(`place-${keyId}`).scrollIntoViewIfNeeded();
  }
}
