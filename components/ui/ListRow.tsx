import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles, useThemeColors } from '@/context/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = PropsWithChildren<{ icon: IconName; title: string; details?: string[] }>;

/** An icon tile and a title, with the children at the far end of the row. */
export function ListRow({ icon, title, details = [], children }: Props): ReactNode {
  const styles = useStyles();
  const { primary } = useThemeColors();
  return (
    <View style={styles.row}>
      <View style={styles.tile}>
        <Icon name={icon} color={primary} size={20} />
      </View>
      <View style={styles.texts}>
        <AppText variant="strong">{title}</AppText>
        {details.map((detail) => (
          <AppText key={detail} variant="small" color="textSecondary">
            {detail}
          </AppText>
        ))}
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  tile: {
    padding: SPACE.sm,
    width: 36,
    height: 36,
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.primaryContainer,
  },
  texts: { flex: 1 },
}));
