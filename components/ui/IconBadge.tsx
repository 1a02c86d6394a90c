import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles, useThemeColors } from '@/context/theme';
import { Icon, type IconName } from './Icon';

/** The large icon above an empty list's or an error's explanation. */
export function IconBadge({ name }: { name: IconName }): ReactNode {
  const styles = useStyles();
  const { primary } = useThemeColors();
  return (
    <View style={styles.badge}>
      <Icon name={name} color={primary} size={32} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    alignSelf: 'center',
    padding: SPACE.lg,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.primaryContainer,
  },
}));
