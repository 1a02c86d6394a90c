/** The design tokens. The light and dark colours have the same roles. */
const light = {
  background: '#F0F4F8',
  surface: '#FFFFFF',
  surfaceVariant: '#F0F4F8',
  card: '#FFFFFF',
  divider: '#0000001A',
  outline: '#00000047',
  text: '#0B1120',
  textSecondary: '#56657A',
  primary: '#4F46E5',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E0E4FC',
  danger: '#B91C1C',
  dangerContainer: '#FDE8E8',
  warning: '#654109',
  warningContainer: '#FEF3C7',
  disabled: '#E2E8F0',
  highlight: '#4F46E514',
  switchTrack: '#8591A3',
  switchThumb: '#FFFFFF',
  backdrop: '#0206178C',
};

export type Scheme = 'light' | 'dark';
export type ThemeColors = typeof light;

const dark: ThemeColors = {
  background: '#0B1120',
  surface: '#131D35',
  surfaceVariant: '#1A2540',
  card: '#1A2540',
  divider: '#FFFFFF1A',
  outline: '#FFFFFF47',
  text: '#F0F4FF',
  textSecondary: '#94A3B8',
  primary: '#A5B4FC',
  onPrimary: '#0B1120',
  primaryContainer: '#252B5C',
  danger: '#FCA5A5',
  dangerContainer: '#3A1620',
  warning: '#FDE68A',
  warningContainer: '#3A2E0B',
  disabled: '#222A3C',
  highlight: '#A5B4FC0F',
  switchTrack: '#64748B',
  switchThumb: '#FFFFFF',
  backdrop: '#000000A6',
};

export const THEME_COLORS: Record<Scheme, ThemeColors> = { light, dark };

/** The display is the same in both schemes. */
export const DISPLAY_COLORS = {
  gradient: [
    { offset: 0, color: '#0F172A' },
    { offset: 0.55, color: '#312E81' },
    { offset: 1, color: '#4338CA' },
  ],
  background: '#312E81',
  text: '#FFFFFF',
  textSecondary: '#C7D2FE',
  errorText: '#FECACA',
  tile: '#FFFFFF1F',
};

export const FONT_FAMILY = { medium: 'SpaceGrotesk_500Medium', bold: 'SpaceGrotesk_700Bold' };
export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { control: 12, card: 16, panel: 24 };
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 560;
/** Beyond this, system text would leave no room for the controls beside it. */
export const MAX_FONT_SCALE = 1.6;
export const PRESSED_OPACITY = 0.6;
export const NEARLY_TRANSPARENT = '#80808001';
