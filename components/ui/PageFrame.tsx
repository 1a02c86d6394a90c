import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { GAP, TOUCH_SIZE, WIDEST_PAGE } from '@/constants/tokens';
import { colouredStyles } from '@/context/appearance';
import { AboveKeyboard } from './AboveKeyboard';
import { Underlay } from './Underlay';
import { useRoomAboveKeyboard } from './use-room-above-keyboard';
import { Words } from './Words';

type Props = PropsWithChildren<{
  title: string;
  leading: ReactNode;
  trailing?: ReactNode;
  /** A sheet or dialog over the page. */
  overlay?: ReactNode;
  maxWidth?: number;
}>;

/** A keyboard on a phone held sideways leaves less than this, and the field needs the header's room. */
const CRAMPED_HEIGHT = 240;
const RULE = 2;
export const HEADER_HEIGHT = TOUCH_SIZE + 2 * GAP.small + RULE;

/** The frame of every page but the calculator: safe area, header, keyboard and greatest width. */
export function PageFrame({
  title,
  leading,
  trailing,
  overlay,
  maxWidth = WIDEST_PAGE,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { height, insets, onLayout } = useRoomAboveKeyboard();
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View style={styles.page}>
      <View style={styles.glow} />
      <AboveKeyboard onLayout={onLayout}>
        <Underlay covered={Boolean(overlay)} style={styles.fill}>
          <View
            style={[
              styles.bar,
              sides,
              { paddingTop: insets.top },
              height < CRAMPED_HEIGHT && styles.away,
            ]}
          >
            <View style={[styles.column, styles.barContent, { maxWidth }]}>
              {leading}
              <View style={styles.heading}>
                <View style={styles.dot} />
                <Words
                  kind="title"
                  role="heading"
                  maxFontSizeMultiplier={1.15}
                  style={styles.headingText}
                >
                  {title}
                </Words>
              </View>
              {trailing ?? <View style={styles.counterweight} />}
            </View>
          </View>
          <View style={[styles.fill, sides, { paddingBottom: insets.bottom }]}>
            <View style={[styles.column, styles.fill, { maxWidth }]}>{children}</View>
          </View>
        </Underlay>
      </AboveKeyboard>
      {overlay}
    </View>
  );
}

const useStyles = colouredStyles((colours) => ({
  page: { flex: 1, backgroundColor: colours.page },
  away: { display: 'none' },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  glow: {
    position: 'absolute',
    right: 0,
    width: 176,
    height: 164,
    borderBottomLeftRadius: 140,
    backgroundColor: colours.glow,
  },
  bar: { backgroundColor: colours.sheet, borderBottomWidth: RULE, borderColor: colours.accentTint },
  barContent: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.small,
    paddingHorizontal: GAP.large,
    paddingVertical: GAP.small,
  },
  heading: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.small,
  },
  headingText: { flexShrink: 1, lineHeight: 21 },
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colours.accent },
  // It centres the title, and gives way before a long one has to wrap.
  counterweight: { width: TOUCH_SIZE, flexShrink: 100_000 },
}));
