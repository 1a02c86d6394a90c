import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { useTranslation } from '@/context/translation';
import { Button } from './Button';

type Props = {
  testIDPrefix: string;
  destructive: { label: string; testID: string; onPress: () => void; disabled?: boolean };
  onCancel: () => void;
  onSave: () => void;
};

/** The row of buttons that stays pinned under an editor's scrolling body. */
export function EditorActions({ testIDPrefix, destructive, onCancel, onSave }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Button {...destructive} variant="danger" style={styles.button} />
      <Button
        variant="outlined"
        label={t('common.cancel')}
        testID={`${testIDPrefix}-cancel`}
        style={styles.button}
        onPress={onCancel}
      />
      <Button
        variant="filled"
        label={t('editor.save')}
        testID={`${testIDPrefix}-save`}
        style={styles.button}
        onPress={onSave}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
  button: { flex: 1, paddingHorizontal: 0 },
});
