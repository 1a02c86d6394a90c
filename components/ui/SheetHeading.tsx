import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '@/constants/tokens';
import { Words } from './Words';

type Props = PropsWithChildren<{ title: string; hint?: string }>;

/** A sheet's title, with its children at the far end of the row. */
export function SheetHeading({ title, hint, children }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Words kind="title" role="heading">
          {title}
        </Words>
        {hint !== undefined && (
          <Words kind="small" tone="quietInk">
            {hint}
          </Words>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.small },
  words: { flex: 1 },
});
