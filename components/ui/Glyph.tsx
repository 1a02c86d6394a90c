import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

export type GlyphName = keyof typeof Ionicons.glyphMap;

type Props = { name: GlyphName; colour: string; size?: number };

/** An icon. Screen readers skip it: whatever holds it has the name. */
export function Glyph({ name, colour, size = 22 }: Props): ReactNode {
  return <Ionicons name={name} color={colour} size={size} aria-hidden />;
}
