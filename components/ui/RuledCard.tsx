import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER } from '@/constants/tokens';
import { colouredStyles } from '@/context/appearance';

/** A flat bordered card, with a hairline between its children. */
export function RuledCard({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.map(children, (child, index) => (
        <View style={index > 0 && styles.ruled}>{child}</View>
      ))}
    </View>
  );
}

const useStyles = colouredStyles((colours) => ({
  card: {
    borderWidth: 1,
    borderColor: colours.hairline,
    borderRadius: CORNER.card,
    backgroundColor: colours.card,
    overflow: 'hidden',
  },
  ruled: { borderTopWidth: 1, borderColor: colours.hairline },
}));
