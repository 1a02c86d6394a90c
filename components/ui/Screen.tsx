import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACE } from '@/constants/tokens';
import { themedStyles, useThemeColors } from '@/context/theme';
import { AutoFitText } from './AutoFitText';
import { useDoubleTapShield } from './DoubleTapShield';
import { KeyboardAvoidingContainer } from './KeyboardAvoidingContainer';
import { MainContent } from './MainContent';
import { PaperThemeProvider } from './PaperThemeProvider';
import { useKeyboardSafeArea } from './use-keyboard-safe-area';
import { useTextLayout } from './use-text-layout';

type Props = PropsWithChildren<{
  title: string;
  headerLeft: ReactNode;
  headerRight?: ReactNode;
  /** A sheet or dialog over the page. */
  overlay?: ReactNode;
  maxWidth?: number;
}>;

/** Below this height, as above a keyboard in landscape, the header is hidden to make room for the field. */
const MIN_HEIGHT_FOR_HEADER = 240;
/** The width that the header's buttons, its dot and their gaps take from the title. */
const BESIDE_ONE_BUTTON = 78;
const BESIDE_TWO_BUTTONS = 160;
const HEADER_BORDER = 2;
export const HEADER_HEIGHT = MIN_TOUCH_SIZE + 2 * SPACE.sm + HEADER_BORDER;

/** The frame of every page but the calculator: safe area, header, keyboard and greatest width. */
export function Screen({
  title,
  headerLeft,
  headerRight,
  overlay,
  maxWidth = MAX_CONTENT_WIDTH,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { height, insets, onLayout } = useKeyboardSafeArea();
  const { text } = useThemeColors();
  const { contentWidth, fontScale } = useTextLayout();
  useDoubleTapShield();
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View style={styles.background}>
      <KeyboardAvoidingContainer onLayout={onLayout}>
        <MainContent covered={Boolean(overlay)} style={styles.fill}>
          <View
            style={[
              styles.header,
              sides,
              { paddingTop: insets.top },
              height < MIN_HEIGHT_FOR_HEADER && styles.hidden,
            ]}
          >
            <View style={[styles.column, styles.headerContent, { maxWidth }]}>
              {headerLeft}
              <View style={styles.heading}>
                <View style={styles.dot} />
                <AutoFitText
                  role="heading"
                  text={title}
                  color={text}
                  width={contentWidth - (headerRight ? BESIDE_TWO_BUTTONS : BESIDE_ONE_BUTTON)}
                  size={18 * Math.min(fontScale, 1.15)}
                />
              </View>
              {headerRight ?? <View style={styles.spacer} />}
            </View>
          </View>
          <View style={[styles.fill, sides, { paddingBottom: insets.bottom }]}>
            <View style={[styles.column, styles.fill, { maxWidth }]}>
              <PaperThemeProvider>{children}</PaperThemeProvider>
            </View>
          </View>
        </MainContent>
      </KeyboardAvoidingContainer>
      {overlay}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  background: { flex: 1, backgroundColor: colors.background },
  hidden: { display: 'none' },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },

  header: {
    backgroundColor: colors.surface,
    borderBottomWidth: HEADER_BORDER,
    borderColor: colors.primaryContainer,
  },
  headerContent: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  heading: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.primary },
  // It balances the left button to centre the title, and shrinks for a long title.
  spacer: { width: MIN_TOUCH_SIZE, flexShrink: 100_000 },
}));
