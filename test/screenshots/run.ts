/** Remakes the README's pictures from the web export. */
import { withPhones } from '../browser/with-phones';
import { storedSettings, tilersKeys } from '../stored-data';

const SLOVAK_AT_NIGHT = {
  progKeys: tilersKeys('sk'),
  settings: storedSettings({ language: 'sk', theme: 'dark' }),
};

const SCENES = {
  async calculator(phone) {
    await phone.open({ progKeys: tilersKeys() });
    await phone.press('12.5 + 3 * 4.2 + 18.9 + 2 * P2 + 18.4 + 0.89 + 6 * 1.29 + 14');
  },
  async tape(phone) {
    await phone.open({ progKeys: tilersKeys() });
    for (const room of [
      ['4.2', '3.6'],
      ['3.1', '2.8'],
      ['2.4', '1.5'],
    ]) {
      await phone.sendShape('rectangle', room);
      await phone.press('+');
    }
    await phone.press('10 P5 * P2 + 14 * P3 =');
    await phone.tap('open-tape');
  },
  async 'key-editor'(phone) {
    await phone.open({ progKeys: tilersKeys() });
    await phone.press('18.55 * P2 =');
    await phone.hold('prog-0');
  },
  async 'shape-form'(phone) {
    await phone.open(SLOVAK_AT_NIGHT, '/shape/cylinder');
    await phone.fill({ 'dim-r': '0,15', 'dim-h': '0,8' });
  },
  async 'layout-editor'(phone) {
    await phone.open(SLOVAK_AT_NIGHT, '/rearrange');
    const { x, y } = await phone.centre('place-d9');
    await phone.carry('d7', { x: x - 30, y: y - 30 });
  },
};

withPhones(async (onFreshPhone) => {
  for (const [name, stage] of Object.entries(SCENES)) {
    await onFreshPhone(async (phone) => {
      await stage(phone);
      await phone.page.waitForTimeout(400);
      await phone.page.screenshot({ path: `docs/images/${name}.png` });
    });
  }
});
