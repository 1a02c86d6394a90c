/** The background and text colours of a key. */
import { type ColorPair, KEY_COLORS, NEUTRAL } from '@/constants/key-colors';
import { type Scheme, THEME_COLORS } from '@/constants/tokens';
import { BASE_KEY_COMMANDS } from './base-keys';
import type { Placement } from './placements';
import type { ProgKey } from './prog-keys';

export function baseKeyColors({ keyId, colorIndex }: Placement, scheme: Scheme): ColorPair {
  const colors = THEME_COLORS[scheme];
  switch (colorIndex === NEUTRAL && BASE_KEY_COMMANDS[keyId].type) {
    case 'operator':
      return { background: colors.primaryContainer, text: colors.primary };
    case 'equals':
      return { background: colors.primary, text: colors.onPrimary };
    case 'clear':
      return { background: colors.dangerContainer, text: colors.danger };
    default:
      return KEY_COLORS[colorIndex][scheme];
  }
}

export function progKeyColors({ type, colorIndex }: ProgKey, scheme: Scheme): ColorPair {
  const { background, textSecondary } = THEME_COLORS[scheme];
  const isBlank = type === 'empty' && colorIndex === NEUTRAL;
  return isBlank ? { background, text: textSecondary } : KEY_COLORS[colorIndex][scheme];
}
