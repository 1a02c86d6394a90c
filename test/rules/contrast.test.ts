import { COLOUR_INDEXES } from '@/constants/key-colours';
import { DISPLAY_COLOURS, SCHEME_COLOURS } from '@/constants/tokens';
import { baseKeyPaint, progKeyPaint } from '@/lib/keypad/key-paint';
import { FIRST_PLACEMENTS } from '@/lib/keypad/placements';
import { KEY_TYPES } from '@/lib/keypad/prog-keys';

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

/** WCAG relative luminance of a colour, with an optional translucent one laid over it. */
function luminance(colour, veil = '#00000000') {
  const over = channels(veil);
  return channels(colour)
    .map((value, index) => value * (1 - over[3]) + over[index] * over[3])
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
    .reduce((sum, value, index) => sum + value * [0.2126, 0.7152, 0.0722][index], 0);
}

function tooFaint(pairs) {
  return pairs.filter(({ ink, fill, veil }) => {
    const [darker, lighter] = [luminance(ink), luminance(fill, veil)].sort((a, b) => a - b);
    return !((lighter + 0.05) / (darker + 0.05) >= 4.5);
  });
}

test('the measure tells 4.48 from 4.54', () => {
  const greys = ['#777777', '#767676'].map((ink) => ({ ink, fill: '#FFFFFF' }));
  expect(tooFaint(greys)).toEqual([greys[0]]);
});

describe.each(['light', 'dark'])('in %s, a contrast of 4.5 is kept by', (scheme) => {
  test('every key in every colour', () => {
    const paints = COLOUR_INDEXES.flatMap((colorIndex) => [
      ...FIRST_PLACEMENTS.map((placement) => baseKeyPaint({ ...placement, colorIndex }, scheme)),
      ...KEY_TYPES.map((type) => progKeyPaint({ type, colorIndex }, scheme)),
    ]);
    expect(tooFaint(paints)).toEqual([]);
  });

  test('every ink on every fill that it is used on', () => {
    const colours = SCHEME_COLOURS[scheme];
    const pairs = [
      ...['ink', 'quietInk', 'accent', 'danger'].flatMap((ink) =>
        ['page', 'sheet', 'card', 'accentTint'].map((fill) => [ink, fill]),
      ),
      ['onAccent', 'accent'],
      ['quietInk', 'disabled'],
    ];
    expect(
      tooFaint(pairs.map(([ink, fill]) => ({ ink: colours[ink], fill: colours[fill] }))),
    ).toEqual([]);
  });
});

test('the display keeps a contrast of 4.5 all along its gradient', () => {
  const { gradient, ink, quietInk, errorInk, tile, pill } = DISPLAY_COLOURS;
  const pairs = gradient.flatMap(({ colour: fill }) => [
    { ink, fill, veil: tile },
    { ink: quietInk, fill },
    { ink: errorInk, fill },
  ]);
  expect(tooFaint([...pairs, { ink, fill: pill }])).toEqual([]);
});
