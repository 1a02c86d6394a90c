import type { ReactNode, Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS } from '@/constants/tokens';
import { themedStyles } from '@/context/theme';
import type { Size } from '@/lib/layout/calculator-layout';

export type CapProps = ViewProps & { size: Size; ref?: Ref<View> };

type Props = CapProps & { background: string };

/** The size at which an editor shows the key being changed. */
export const PREVIEW_SIZE: Size = { width: 86, height: 52 };

export function capCorner({ height }: Size): number {
  return Math.min(RADIUS.panel, height * 0.31);
}

/** The body of a key. It fills its parent, whose measurements are given in `size`. */
export function KeyCap({ background, size, style, ...props }: Props): ReactNode {
  const styles = useStyles();
  const shape = { backgroundColor: background, borderRadius: capCorner(size) };
  return <View {...props} style={[styles.cap, shape, style]} />;
}

const useStyles = themedStyles((colors) => ({
  cap: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    userSelect: 'none',
    cursor: 'pointer',
  },
}));
