import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; color: string; size?: number };

/** An icon. Screen readers skip it: whatever holds it has the name. */
export function Icon({ name, color, size = 22 }: Props): ReactNode {
  return <Ionicons name={name} color={color} size={size} aria-hidden />;
}
