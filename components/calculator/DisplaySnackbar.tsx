import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { PaperTheme } from '@/components/ui/PaperTheme';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { CORNER } from '@/constants/tokens';

type Props = {
  text: string;
  top: number;
  /** The label of a button that the snackbar waits for. */
  acknowledgement?: string;
  onDismiss: () => void;
  testID: string;
};

const GLANCE_MS = 1500;
const READING_MS_PER_CHARACTER = 70;

export function DisplaySnackbar({ text, top, acknowledgement, ...props }: Props): ReactNode {
  useAnnouncement(text);
  return (
    <PaperTheme>
      <Snackbar
        {...props}
        visible
        action={
          acknowledgement
            ? { label: acknowledgement, testID: 'notice-ok', contentStyle: styles.button }
            : undefined
        }
        duration={acknowledgement ? Infinity : GLANCE_MS + text.length * READING_MS_PER_CHARACTER}
        maxFontSizeMultiplier={1.2}
        wrapperStyle={[styles.place, { top }]}
        style={styles.snackbar}
      >
        {text}
      </Snackbar>
    </PaperTheme>
  );
}

const styles = StyleSheet.create({
  place: { bottom: 'auto', paddingBottom: 0, paddingHorizontal: 0 },
  snackbar: { borderRadius: CORNER.card },
  button: { height: 44 },
});
