import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER, GAP } from '@/constants/tokens';
import { colouredStyles, useColours } from '@/context/appearance';
import { Glyph, type GlyphName } from './Glyph';
import { Words } from './Words';

type Props = PropsWithChildren<{ icon: GlyphName; title: string; details?: string[] }>;

/** An icon tile and a title, with the children at the far end of the row. */
export function CardRow({ icon, title, details = [], children }: Props): ReactNode {
  const styles = useStyles();
  const { accent } = useColours();
  return (
    <View style={styles.row}>
      <View style={styles.tile}>
        <Glyph name={icon} colour={accent} size={20} />
      </View>
      <View style={styles.words}>
        <Words kind="strong">{title}</Words>
        {details.map((detail) => (
          <Words key={detail} kind="small" tone="quietInk">
            {detail}
          </Words>
        ))}
      </View>
      {children}
    </View>
  );
}

const useStyles = colouredStyles((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.medium,
    paddingHorizontal: GAP.medium,
    paddingVertical: GAP.small,
  },
  tile: {
    padding: GAP.small,
    width: 36,
    height: 36,
    justifyContent: 'center',
    borderRadius: CORNER.control,
    backgroundColor: colours.accentTint,
  },
  words: { flex: 1 },
}));
