import { COLOR_INDEXES } from '@/constants/key-colors';
import { DISPLAY_COLORS, THEME_COLORS } from '@/constants/tokens';
import { baseKeyColors, progKeyColors } from '@/lib/keypad/key-colors';
import { DEFAULT_PLACEMENTS } from '@/lib/keypad/placements';
import { KEY_TYPES } from '@/lib/keypad/prog-keys';

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

/** WCAG relative luminance of a colour, with an optional translucent one laid over it. */
function luminance(color, veil = '#00000000') {
  const over = channels(veil);
  return channels(color)
    .map((value, index) => value * (1 - over[3]) + over[index] * over[3])
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
    .reduce((sum, value, index) => sum + value * [0.2126, 0.7152, 0.0722][index], 0);
}

function tooFaint(pairs) {
  return pairs.filter(({ text, background, veil }) => {
    const [darker, lighter] = [luminance(text), luminance(background, veil)].sort((a, b) => a - b);
    return !((lighter + 0.05) / (darker + 0.05) >= 4.5);
  });
}

test('the measure tells 4.48 from 4.54', () => {
  const greys = ['#777777', '#767676'].map((text) => ({ text, background: '#FFFFFF' }));
  expect(tooFaint(greys)).toEqual([greys[0]]);
});

describe.each(['light', 'dark'])('in %s, a contrast of 4.5 is kept by', (scheme) => {
  test('every key in every colour', () => {
    const paints = COLOR_INDEXES.flatMap((colorIndex) => [
      ...DEFAULT_PLACEMENTS.map((placement) => baseKeyColors({ ...placement, colorIndex }, scheme)),
      ...KEY_TYPES.map((type) => progKeyColors({ type, colorIndex }, scheme)),
    ]);
    expect(tooFaint(paints)).toEqual([]);
  });

  test('every ink on every fill that it is used on', () => {
    const colors = THEME_COLORS[scheme];
    const pairs = [
      ...['text', 'textSecondary', 'primary', 'danger'].flatMap((text) =>
        ['background', 'surface', 'surfaceVariant', 'card', 'primaryContainer'].map(
          (background) => [text, background],
        ),
      ),
      ['warning', 'warningContainer'],
      ['onPrimary', 'primary'],
      ['textSecondary', 'disabled'],
    ];
    expect(
      tooFaint(
        pairs.map(([text, background]) => ({ text: colors[text], background: colors[background] })),
      ),
    ).toEqual([]);
  });
});

test('the display keeps a contrast of 4.5 all along its gradient', () => {
  const { gradient, text, textSecondary, errorText, tile } = DISPLAY_COLORS;
  const pairs = gradient.flatMap(({ color: background }) => [
    { text, background, veil: tile },
    { text: textSecondary, background },
    { text: errorText, background },
  ]);
  expect(tooFaint(pairs)).toEqual([]);
});
