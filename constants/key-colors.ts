/** The nine colours that a key can take. Their indexes are stored, so the order is fixed. */
import { type Scheme, THEME_COLORS } from './tokens';

export const COLOR_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7, 8] as const;
export type ColorIndex = (typeof COLOR_INDEXES)[number];
export const NEUTRAL: ColorIndex = 0;

export type ColorPair = { background: string; text: string };

const colorPair = (background: string, text: string): ColorPair => ({ background, text });
const neutral = (scheme: Scheme): ColorPair =>
  colorPair(THEME_COLORS[scheme].card, THEME_COLORS[scheme].text);

export const KEY_COLORS = [
  { name: 'neutral', light: neutral('light'), dark: neutral('dark') },
  { name: 'red', light: colorPair('#FECACA', '#7F1D1D'), dark: colorPair('#8C2323', '#FFE4E4') },
  { name: 'orange', light: colorPair('#FED7AA', '#7C2D12'), dark: colorPair('#9A4310', '#FFEDD5') },
  { name: 'yellow', light: colorPair('#FDF08A', '#654109'), dark: colorPair('#75600C', '#FEF9C3') },
  { name: 'green', light: colorPair('#BBF0C0', '#14532D'), dark: colorPair('#1B6334', '#DCFCE7') },
  { name: 'teal', light: colorPair('#9DEDE6', '#134E4A'), dark: colorPair('#0E6369', '#CCFBF1') },
  { name: 'blue', light: colorPair('#BFDBFE', '#1E3A8A'), dark: colorPair('#1E4AA8', '#DBEAFE') },
  { name: 'violet', light: colorPair('#DDD0FE', '#4C1D95'), dark: colorPair('#5B2FAE', '#EDE9FE') },
  { name: 'pink', light: colorPair('#FBCFE8', '#831843'), dark: colorPair('#93215F', '#FCE7F3') },
] as const;
