import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { CORNER, GAP } from '@/constants/tokens';
import { colouredStyles } from '@/context/appearance';
import { useWording } from '@/context/wording';
import { DialogRegion } from './DialogRegion';
import { AboveKeyboard } from './AboveKeyboard';
import { TextButton } from './TextButton';
import { useSafeSize } from './use-safe-size';
import { Words } from './Words';

type Answer = { label: string; testID: string; onChoose: () => void };
type Props = { title: string; body: string; answers: Answer[]; onClose: () => void };

const WIDEST_DIALOG = 380;

/** A dialog with Cancel and one button for each answer. Any of them closes it. */
export function QuestionDialog({ title, body, answers, onClose }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useWording();
  const { width, height } = useSafeSize();
  return (
    <AboveKeyboard>
      <Dialog
        visible
        onDismiss={onClose}
        style={[styles.dialog, { width: Math.min(WIDEST_DIALOG, width - 2 * GAP.large) }]}
      >
        <DialogRegion
          title={title}
          onDismiss={onClose}
          style={[styles.region, { maxHeight: height - 2 * GAP.large }]}
        >
          <ScrollView contentContainerStyle={styles.words}>
            <Words kind="title" role="heading">
              {title}
            </Words>
            <Words tone="quietInk">{body}</Words>
          </ScrollView>
          <View style={styles.answers}>
            <TextButton
              look="outlined"
              label={t('common.cancel')}
              testID="question-cancel"
              onPress={onClose}
              style={styles.answer}
            />
            {answers.map(({ onChoose, ...answer }) => (
              <TextButton
                key={answer.testID}
                {...answer}
                look="filled"
                style={styles.answer}
                onPress={() => {
                  onClose();
                  onChoose();
                }}
              />
            ))}
          </View>
        </DialogRegion>
      </Dialog>
    </AboveKeyboard>
  );
}

const useStyles = colouredStyles((colours) => ({
  dialog: {
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: CORNER.panel,
    backgroundColor: colours.sheet,
  },
  region: { marginTop: 0, padding: GAP.wide, gap: GAP.wide },
  words: { gap: GAP.small },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.small },
  answer: { flexGrow: 1 },
}));
