import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { RADIUS } from '@/constants/tokens';

type Props = {
  text: string;
  top: number;
  /** The label of a button that the snackbar waits for. */
  actionLabel?: string;
  onDismiss: () => void;
  testID: string;
};

const MIN_DURATION_MS = 1500;
const READING_MS_PER_CHARACTER = 70;

export function DisplaySnackbar({ text, top, actionLabel, ...props }: Props): ReactNode {
  useAnnouncement(text);
  return (
    <Snackbar
      {...props}
      visible
      action={
        actionLabel
          ? { label: actionLabel, testID: 'notice-ok', contentStyle: styles.button }
          : undefined
      }
      duration={actionLabel ? Infinity : MIN_DURATION_MS + text.length * READING_MS_PER_CHARACTER}
      maxFontSizeMultiplier={1.2}
      wrapperStyle={[styles.wrapper, { top }]}
      style={styles.snackbar}
    >
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: 'auto', paddingBottom: 0, paddingHorizontal: 0 },
  snackbar: { borderRadius: RADIUS.card },
  button: { height: 44 },
});
