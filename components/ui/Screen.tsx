import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/context/theme';
import { AppText } from './AppText';
import { KeyboardAvoidingContainer } from './KeyboardAvoidingContainer';
import { MainContent } from './MainContent';
import { useKeyboardSafeArea } from './use-keyboard-safe-area';

type Props = PropsWithChildren<{
  title: string;
  headerLeft: ReactNode;
  headerRight?: ReactNode;
  /** A sheet or dialog over the page. */
  overlay?: ReactNode;
  maxWidth?: number;
}>;

/** A keyboard on a phone held sideways leaves less than this, and the field needs the header's room. */
const MIN_HEIGHT_FOR_HEADER = 240;
const RULE = 2;
export const HEADER_HEIGHT = MIN_TOUCH_SIZE + 2 * SPACE.sm + RULE;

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
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View style={styles.background}>
      <View style={styles.highlight} />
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
                <AppText
                  variant="title"
                  role="heading"
                  maxFontSizeMultiplier={1.15}
                  style={styles.headingText}
                >
                  {title}
                </AppText>
              </View>
              {headerRight ?? <View style={styles.spacer} />}
            </View>
          </View>
          <View style={[styles.fill, sides, { paddingBottom: insets.bottom }]}>
            <View style={[styles.column, styles.fill, { maxWidth }]}>{children}</View>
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
  highlight: {
    position: 'absolute',
    right: 0,
    width: 176,
    height: 164,
    borderBottomLeftRadius: 140,
    backgroundColor: colors.highlight,
  },
  header: {
    backgroundColor: colors.surface,
    borderBottomWidth: RULE,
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
  headingText: { flexShrink: 1, lineHeight: 21 },
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.primary },
  // It centres the title, and gives way before a long one has to wrap.
  spacer: { width: MIN_TOUCH_SIZE, flexShrink: 100_000 },
}));
