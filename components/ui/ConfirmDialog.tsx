import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/context/theme';
import { useTranslation } from '@/context/translation';
import { AppText } from './AppText';
import { Button } from './Button';
import { DialogContainer } from './DialogContainer';
import { KeyboardAvoidingContainer } from './KeyboardAvoidingContainer';
import { useSafeAreaSize } from './use-safe-area-size';

type DialogButton = { label: string; testID: string; onPress: () => void };
type Props = { title: string; message: string; buttons: DialogButton[]; onDismiss: () => void };

const MAX_DIALOG_WIDTH = 380;

/** A dialog with Cancel and one button for each answer. Any of them closes it. */
export function ConfirmDialog({ title, message, buttons, onDismiss }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { width, height } = useSafeAreaSize();
  return (
    <KeyboardAvoidingContainer>
      <Dialog
        visible
        onDismiss={onDismiss}
        style={[styles.dialog, { width: Math.min(MAX_DIALOG_WIDTH, width - 2 * SPACE.lg) }]}
      >
        <DialogContainer
          title={title}
          onDismiss={onDismiss}
          style={[styles.region, { maxHeight: height - 2 * SPACE.lg }]}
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
        </DialogContainer>
      </Dialog>
    </KeyboardAvoidingContainer>
  );
}

const useStyles = themedStyles((colors) => ({
  dialog: {
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.surface,
  },
  region: { marginTop: 0, padding: SPACE.xl, gap: SPACE.xl },
  texts: { gap: SPACE.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1 },
}));
