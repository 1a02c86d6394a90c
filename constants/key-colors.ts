/** The nine colours that a key can take. Their indexes are stored, so the order is fixed. */
import { type Scheme, THEME_COLORS } from './tokens';

export const COLOR_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7, 8] as const;
export type ColorIndex = (typeof COLOR_INDEXES)[number];
export const NEUTRAL: ColorIndex = 0;

export type ColorPair = { background: string; text: string };

const paint = (background: string, text: string): ColorPair => ({ background, text });
const neutral = (scheme: Scheme): ColorPair =>
  paint(THEME_COLORS[scheme].card, THEME_COLORS[scheme].text);

export const KEY_COLORS = [
  { name: 'neutral', light: neutral('light'), dark: neutral('dark') },
  { name: 'red', light: paint('#FECACA', '#7F1D1D'), dark: paint('#8C2323', '#FFE4E4') },
  { name: 'orange', light: paint('#FED7AA', '#7C2D12'), dark: paint('#9A4310', '#FFEDD5') },
  { name: 'yellow', light: paint('#FDF08A', '#654109'), dark: paint('#75600C', '#FEF9C3') },
  { name: 'green', light: paint('#BBF0C0', '#14532D'), dark: paint('#1B6334', '#DCFCE7') },
  { name: 'teal', light: paint('#9DEDE6', '#134E4A'), dark: paint('#0E6369', '#CCFBF1') },
  { name: 'blue', light: paint('#BFDBFE', '#1E3A8A'), dark: paint('#1E4AA8', '#DBEAFE') },
  { name: 'violet', light: paint('#DDD0FE', '#4C1D95'), dark: paint('#5B2FAE', '#EDE9FE') },
  { name: 'pink', light: paint('#FBCFE8', '#831843'), dark: paint('#93215F', '#FCE7F3') },
] as const;
