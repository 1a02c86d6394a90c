import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/context/theme';
import { useTranslation } from '@/context/translation';
import { AppModal } from './AppModal';
import { AppText } from './AppText';
import { Button } from './Button';
import { useSafeAreaSize } from './use-safe-area-size';

type DialogButton = { label: string; testID: string; onPress: () => void };
type Props = { title: string; message: string; buttons: DialogButton[]; onDismiss: () => void };

const MAX_DIALOG_WIDTH = 380;

/** A dialog with Cancel and the given buttons. Any of them closes it. */
export function ConfirmDialog({ title, message, buttons, onDismiss }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { width, height } = useSafeAreaSize();
  return (
    <AppModal
      title={title}
      testID="dialog"
      onDismiss={onDismiss}
      contentContainerStyle={[
        styles.surface,
        { width: Math.min(MAX_DIALOG_WIDTH, width - 2 * SPACE.lg) },
      ]}
      panelStyle={[styles.panel, { maxHeight: height - 2 * SPACE.lg }]}
    >
      <ScrollView contentContainerStyle={styles.texts}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </ScrollView>
      <View style={styles.buttons}>
        <Button
          variant="outlined"
          label={t('common.cancel')}
          testID="question-cancel"
          onPress={onDismiss}
          style={styles.button}
        />
        {buttons.map(({ onPress, ...button }) => (
          <Button
            key={button.testID}
            {...button}
            variant="filled"
            style={styles.button}
            onPress={() => {
              onDismiss();
              onPress();
            }}
          />
        ))}
      </View>
    </AppModal>
  );
}

const useStyles = themedStyles((colors) => ({
  surface: { alignSelf: 'center', borderRadius: RADIUS.panel, backgroundColor: colors.surface },
  panel: { padding: SPACE.xl, gap: SPACE.xl },
  texts: { gap: SPACE.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1 },
}));
