import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { Tappable } from '@/components/ui/Tappable';
import { Words } from '@/components/ui/Words';
import { COLOUR_INDEXES, type ColourIndex, KEY_COLOURS } from '@/constants/key-colours';
import { CORNER, GAP } from '@/constants/tokens';
import { colouredStyles, useScheme } from '@/context/appearance';
import { useWording } from '@/context/wording';

type Props = { chosen: ColourIndex; onChoose: (colour: ColourIndex) => void };

export function ColourSwatches({ chosen, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const scheme = useScheme();
  const { t } = useWording();
  return (
    <View style={styles.section}>
      <Words kind="caption" tone="quietInk">
        {t('editor.colour')}
      </Words>
      <View role="radiogroup" aria-label={t('editor.colour')} style={styles.row}>
        {COLOUR_INDEXES.map((index) => {
          const { name, [scheme]: paint } = KEY_COLOURS[index];
          return (
            <Tappable
              key={name}
              role="radio"
              aria-checked={index === chosen}
              aria-label={t(`colour.${name}`)}
              testID={`colour-${index}`}
              onPress={() => onChoose(index)}
              style={[styles.ring, index === chosen && styles.chosenRing]}
            >
              <View style={[styles.swatch, { backgroundColor: paint.fill }]}>
                {index === chosen && <Glyph name="checkmark" colour={paint.ink} size={18} />}
              </View>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const RING = 3;

const useStyles = colouredStyles((colours) => ({
  section: { gap: GAP.tiny },
  row: { flexDirection: 'row', marginHorizontal: -RING },
  ring: {
    flex: 1,
    height: 50,
    padding: 1,
    borderWidth: RING - 1,
    borderColor: 'transparent',
    borderRadius: CORNER.control + RING,
  },
  chosenRing: { borderColor: colours.accent },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: colours.hairline,
  },
}));
