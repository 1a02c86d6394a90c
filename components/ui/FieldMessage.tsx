import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HelperText } from 'react-native-paper';
import { MAX_FONT_SCALE, SPACE } from '@/constants/tokens';
import { useAnnouncement } from './use-announcement';

export type FieldMessageProps = { testID: string; error: string | null; helperText: string | null };

/** The line under a field: its error, or else its helper text. */
export function FieldMessage({ testID, error, helperText }: FieldMessageProps): ReactNode {
  useAnnouncement(error);
  const message = error ?? helperText;
  if (message === null) return null;
  return (
    <HelperText
      type={error ? 'error' : 'info'}
      role={error ? 'alert' : undefined}
      testID={`${testID}-${error ? 'problem' : 'note'}`}
      padding="none"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.message}
    >
      {message}
    </HelperText>
  );
}

const styles = StyleSheet.create({
  message: { fontSize: 13, paddingBottom: 0, paddingLeft: SPACE.sm },
});
