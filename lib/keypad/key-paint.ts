/** The fill and ink of a key. */
import { KEY_COLOURS, NEUTRAL, type Paint } from '@/constants/key-colours';
import { type Scheme, SCHEME_COLOURS } from '@/constants/tokens';
import { BASE_KEY_COMMANDS } from './base-keys';
import type { Placement } from './placements';
import type { ProgKey } from './prog-keys';

export function baseKeyPaint({ keyId, colorIndex }: Placement, scheme: Scheme): Paint {
  const colours = SCHEME_COLOURS[scheme];
  switch (colorIndex === NEUTRAL && BASE_KEY_COMMANDS[keyId].type) {
    case 'operator':
      return { fill: colours.accentTint, ink: colours.accent };
    case 'equals':
      return { fill: colours.accent, ink: colours.onAccent };
    case 'clear':
      return { fill: colours.dangerTint, ink: colours.danger };
    default:
      return KEY_COLOURS[colorIndex][scheme];
  }
}

export function progKeyPaint({ type, colorIndex }: ProgKey, scheme: Scheme): Paint {
  const { page, quietInk } = SCHEME_COLOURS[scheme];
  const isBlank = type === 'empty' && colorIndex === NEUTRAL;
  return isBlank ? { fill: page, ink: quietInk } : KEY_COLOURS[colorIndex][scheme];
}
