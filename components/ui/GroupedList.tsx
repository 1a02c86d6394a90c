import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '@/constants/tokens';
import { themedStyles } from '@/context/theme';

/** A flat bordered card, with a hairline between its children. */
export function GroupedList({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.map(children, (child, index) => (
        <View style={index > 0 && styles.divided}>{child}</View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  divided: { borderTopWidth: 1, borderColor: colors.divider },
}));
