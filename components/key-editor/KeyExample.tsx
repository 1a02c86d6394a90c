import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/context/theme';
import { useTranslation } from '@/context/translation';
import { getKeyExample } from '@/lib/keypad/key-example';
import type { ProgKey } from '@/lib/keypad/prog-keys';

/** Shows what a tap on the key will do. */
export function KeyExample({ progKey }: { progKey: ProgKey | null }): ReactNode {
  const styles = useStyles();
  const { example, explanation } = getKeyExample(progKey, useTranslation());
  return (
    <View testID="editor-example" style={styles.card}>
      <AppText variant="strong">{example}</AppText>
      <AppText variant="small" color="textSecondary">
        {explanation}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: 2,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceVariant,
  },
}));
