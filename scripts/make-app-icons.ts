/** Writes the app's icons and splash image: eight keys in two rows, on the display's gradient. */
import { chromium } from '@playwright/test';
import { KEY_COLOURS } from '@/constants/key-colours';
import { DISPLAY_COLOURS } from '@/constants/tokens';
import { chromiumOptions } from './chromium';

const KEY_FILLS = KEY_COLOURS.slice(1).map(({ light }) => light.fill);

/** On a canvas of 100, centred and `width` wide. */
function keys(width: number, fill?: string): string {
  const pitch = width / 3.84;
  const [keyWidth, keyHeight, gap] = [pitch * 0.84, pitch * 1.04, pitch * 0.16];
  return KEY_FILLS.map((colour, index) => {
    const x = 50 - width / 2 + (index % 4) * pitch;
    const y = index < 4 ? 50 - gap / 2 - keyHeight : 50 + gap / 2;
    return `<rect x="${x}" y="${y}" width="${keyWidth}" height="${keyHeight}" rx="${pitch / 4}" fill="${fill ?? colour}"/>`;
  }).join('');
}

function ground(corner: number): string {
  const stops = DISPLAY_COLOURS.gradient.map(
    ({ offset, colour }) => `<stop offset="${offset}" stop-color="${colour}"/>`,
  );
  return `<linearGradient id="ground" x2="1" y2="1">${stops.join('')}</linearGradient>
    <rect width="100" height="100" rx="${corner}" fill="url(#ground)"/>`;
}

// Android masks an adaptive icon, and the splash image, to a circle of about 61 across.
const IMAGES = [
  { name: 'icon', size: 1024, drawing: ground(0) + keys(72), opaque: true },
  { name: 'adaptive-background', size: 432, drawing: ground(0), opaque: true },
  { name: 'adaptive-foreground', size: 1024, drawing: keys(50) },
  { name: 'adaptive-monochrome', size: 1024, drawing: keys(50, DISPLAY_COLOURS.ink) },
  { name: 'splash', size: 1024, drawing: keys(76) },
  { name: 'favicon', size: 96, drawing: ground(22) + keys(80) },
];

async function makeIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  for (const { name, size, drawing, opaque } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="0 0 100 100">${drawing}</svg>`,
    );
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: !opaque });
  }
  await browser.close();
}

void makeIcons();
