import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Paint } from '@/constants/key-colours';
import { CORNER, TOUCH_SIZE } from '@/constants/tokens';
import { useColours } from '@/context/appearance';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable } from './Tappable';

type Props = { icon: GlyphName; label: string; onPress: () => void; testID: string; paint?: Paint };

/** A square button with an icon. */
export function IconTile({ icon, label, paint, ...props }: Props): ReactNode {
  const colours = useColours();
  const { fill, ink } = paint ?? { fill: colours.accentTint, ink: colours.ink };
  return (
    <Tappable {...props} aria-label={label} style={[styles.tile, { backgroundColor: fill }]}>
      <Glyph name={icon} colour={ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: CORNER.control + 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
