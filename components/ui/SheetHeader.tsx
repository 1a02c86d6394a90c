import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { AppText } from './AppText';
import { SheetHint } from './SheetHint';

type Props = PropsWithChildren<{ title: string; hint?: string }>;

/** A sheet's title, with its children at the far end of the row. */
export function SheetHeader({ title, hint, children }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {hint !== undefined && <SheetHint text={hint} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  texts: { flex: 1 },
});
