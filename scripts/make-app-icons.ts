/** Writes the app's icons and splash image: eight keys in two rows, on the display's gradient. */
import { chromium } from '@playwright/test';
import { KEY_COLORS } from '@/constants/key-colors';
import { DISPLAY_COLORS } from '@/constants/tokens';
import { chromiumOptions } from './chromium';

const KEY_FILLS = KEY_COLORS.slice(1).map(({ light }) => light.background);

/** On a canvas of 100, centred and `width` wide. */
function keys(width: number, fill?: string): string {
  const pitch = width / 3.84;
  const [keyWidth, keyHeight, gap] = [pitch * 0.84, pitch * 1.04, pitch * 0.16];
  return KEY_FILLS.map((color, index) => {
    const x = 50 - width / 2 + (index % 4) * pitch;
    const y = index < 4 ? 50 - gap / 2 - keyHeight : 50 + gap / 2;
    return `<rect x="${x}" y="${y}" width="${keyWidth}" height="${keyHeight}" rx="${pitch / 4}" fill="${fill ?? color}"/>`;
  }).join('');
}

function background(corner: number): string {
  const stops = DISPLAY_COLORS.gradient.map(
    ({ offset, color }) => `<stop offset="${offset}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="ground" x2="1" y2="1">${stops.join('')}</linearGradient>
    <rect width="100" height="100" rx="${corner}" fill="url(#ground)"/>`;
}

// Android masks an adaptive icon, and the splash image, to a circle of about 61 across.
const IMAGES = [
  { name: 'icon', size: 1024, drawing: background(0) + keys(72), opaque: true },
  { name: 'adaptive-background', size: 432, drawing: background(0), opaque: true },
  { name: 'adaptive-foreground', size: 1024, drawing: keys(50) },
  { name: 'adaptive-monochrome', size: 1024, drawing: keys(50, DISPLAY_COLORS.text) },
  { name: 'splash', size: 1024, drawing: keys(76) },
  { name: 'favicon', size: 96, drawing: background(22) + keys(80) },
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
