import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableOpacity } from '@/components/ui/PressableOpacity';
import { COLOR_INDEXES, type ColorIndex, KEY_COLORS } from '@/constants/key-colors';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles, useThemeScheme } from '@/context/theme';
import { useTranslation } from '@/context/translation';

type Props = { value: ColorIndex; onChange: (color: ColorIndex) => void };

export function ColorSwatches({ value, onChange }: Props): ReactNode {
  const styles = useStyles();
  const scheme = useThemeScheme();
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <AppText variant="caption" color="textSecondary">
        {t('editor.color')}
      </AppText>
      <View role="radiogroup" aria-label={t('editor.color')} style={styles.row}>
        {COLOR_INDEXES.map((index) => {
          const { name, [scheme]: swatch } = KEY_COLORS[index];
          return (
            <PressableOpacity
              key={name}
              role="radio"
              aria-checked={index === value}
              aria-label={t(`color.${name}`)}
              testID={`colour-${index}`}
              onPress={() => onChange(index)}
              style={[styles.ring, index === value && styles.selectedRing]}
            >
              <View style={[styles.swatch, { backgroundColor: swatch.background }]}>
                {index === value && <Icon name="checkmark" color={swatch.text} size={18} />}
              </View>
            </PressableOpacity>
          );
        })}
      </View>
    </View>
  );
}

const RING = 3;

const useStyles = themedStyles((colors) => ({
  section: { gap: SPACE.xs },
  row: { flexDirection: 'row', marginHorizontal: -RING },
  ring: {
    flex: 1,
    height: 50,
    padding: 1,
    borderWidth: RING - 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.control + RING,
  },
  selectedRing: { borderColor: colors.primary },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.divider,
  },
}));
