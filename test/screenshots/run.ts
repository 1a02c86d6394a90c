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
    await phone.press('18.55 * P2 * P1');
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
