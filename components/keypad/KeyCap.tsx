import type { ReactNode, Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { CORNER } from '@/constants/tokens';
import { colouredStyles } from '@/context/appearance';
import type { Size } from '@/lib/layout/calculator-layout';

export type CapProps = ViewProps & { size: Size; ref?: Ref<View> };

type Props = CapProps & { fill: string; dashed?: boolean };

/** The size at which an editor shows the key being changed. */
export const PREVIEW_SIZE: Size = { width: 86, height: 52 };

export function capCorner({ height }: Size): number {
  return Math.min(CORNER.panel, height * 0.31);
}

/** The body of a key. It fills its parent; `size` is what that comes to. */
export function KeyCap({ fill, dashed, size, ...props }: Props): ReactNode {
  const styles = useStyles();
  const shape = { backgroundColor: fill, borderRadius: capCorner(size) };
  return <View {...props} style={[styles.cap, dashed && styles.dashed, shape]} />;
}

const useStyles = colouredStyles((colours) => ({
  cap: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colours.hairline,
    userSelect: 'none',
    cursor: 'pointer',
  },
  dashed: { borderStyle: 'dashed', borderColor: colours.outline },
}));
