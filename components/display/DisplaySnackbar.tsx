import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { Snackbar, type SnackbarProps } from 'react-native-paper';
import { PaperThemeProvider } from '@/components/ui/PaperThemeProvider';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { FONT_FAMILY, MIN_TOUCH_SIZE, RADIUS, SPACE, THEME_COLORS } from '@/constants/tokens';
import type { DisplayLayout } from '@/lib/layout/display-layout';

type Props = Pick<SnackbarProps, 'action' | 'duration' | 'onDismiss' | 'testID'> & {
  text: string;
  layout: DisplayLayout;
};

/** Takes the expression's place. Three of its lines end above the result's digits. */
export function DisplaySnackbar({ text, layout, action, ...props }: Props): ReactNode {
  useAnnouncement(text);
  return (
    <PaperThemeProvider>
      <Snackbar
        {...props}
        visible
        action={action && { ...action, contentStyle: styles.button }}
        wrapperStyle={[
          styles.wrapper,
          { top: layout.messageTop, paddingHorizontal: layout.inset - 2 },
        ]}
        contentStyle={styles.content}
        style={styles.snackbar}
      >
        <Text allowFontScaling={false} style={styles.text}>
          {text}
        </Text>
      </Snackbar>
    </PaperThemeProvider>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: 'auto', paddingBottom: 0 },
  snackbar: { margin: 0, alignItems: 'center', borderRadius: RADIUS.card },
  content: { marginVertical: 2, marginHorizontal: SPACE.md },
  text: {
    fontFamily: FONT_FAMILY.medium,
    fontSize: 14,
    lineHeight: 16,
    color: THEME_COLORS.light.text,
  },
  button: { height: MIN_TOUCH_SIZE },
});
