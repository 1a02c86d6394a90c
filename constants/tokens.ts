/** The design tokens. The light and dark colours have the same roles. */
const light = {
  page: '#F0F4F8',
  sheet: '#FFFFFF',
  card: '#FFFFFF',
  hairline: '#0000001A',
  outline: '#00000047',
  ink: '#0B1120',
  quietInk: '#56657A',
  accent: '#4F46E5',
  onAccent: '#FFFFFF',
  accentTint: '#E0E4FC',
  danger: '#B91C1C',
  dangerTint: '#FDE8E8',
  disabled: '#E2E8F0',
  glow: '#4F46E514',
  switchTrack: '#8591A3',
  switchThumb: '#FFFFFF',
  scrim: '#0206178C',
};

export type Scheme = 'light' | 'dark';
export type Colours = typeof light;

const dark: Colours = {
  page: '#0B1120',
  sheet: '#131D35',
  card: '#1A2540',
  hairline: '#FFFFFF1A',
  outline: '#FFFFFF47',
  ink: '#F0F4FF',
  quietInk: '#94A3B8',
  accent: '#A5B4FC',
  onAccent: '#0B1120',
  accentTint: '#252B5C',
  danger: '#FCA5A5',
  dangerTint: '#3A1620',
  disabled: '#222A3C',
  glow: '#A5B4FC0F',
  switchTrack: '#64748B',
  switchThumb: '#FFFFFF',
  scrim: '#000000A6',
};

export const SCHEME_COLOURS: Record<Scheme, Colours> = { light, dark };

/** The display is the same in both schemes. */
export const DISPLAY_COLOURS = {
  gradient: [
    { offset: 0, colour: '#0F172A' },
    { offset: 0.55, colour: '#312E81' },
    { offset: 1, colour: '#4338CA' },
  ],
  ground: '#312E81',
  ink: '#FFFFFF',
  quietInk: '#C7D2FE',
  errorInk: '#FECACA',
  tile: '#FFFFFF1F',
  /** Opaque, because on a short display a pill lies over the expression line. */
  pill: '#45438F',
};

export const TYPEFACE = { medium: 'SpaceGrotesk_500Medium', bold: 'SpaceGrotesk_700Bold' };
export const GAP = { tiny: 4, small: 8, medium: 12, large: 16, wide: 24 };
export const CORNER = { control: 12, card: 16, panel: 24 };
export const TOUCH_SIZE = 44;
export const WIDEST_PAGE = 560;
/** Beyond this, system text would leave no room for the controls beside it. */
export const LARGEST_TEXT_SCALE = 1.6;
export const PRESSED_OPACITY = 0.6;
export const UNSEEN_FILL = '#80808001';
