import { createContext, type PropsWithChildren, type ReactNode, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GAP } from '@/constants/tokens';

/** A field calls this with its own view to be kept in sight. */
export const KeepInSightContext = createContext<(field: View | null) => void>(() => {});

/** A form's body. It keeps the field being typed, with its message, above the on-screen keyboard. */
export function FormScroller({ children }: PropsWithChildren): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const kept = useRef<View | null>(null);
  const viewport = useRef({ top: 0, height: 0 });

  const keepInSight = useCallback((field: View | null) => {
    kept.current = field;
    if (!content.current || viewport.current.height === 0) return;
    field?.measureLayout(content.current, (_left, top, _width, height) => {
      const leastScroll = top + height + GAP.small - viewport.current.height;
      const y = Math.min(Math.max(viewport.current.top, leastScroll), top);
      scroller.current?.scrollTo({ y, animated: false });
    });
  }, []);

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewport.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        keepInSight(kept.current);
      }}
      onContentSizeChange={() => keepInSight(kept.current)}
    >
      <View ref={content} collapsable={false} style={styles.content}>
        <KeepInSightContext value={keepInSight}>{children}</KeepInSightContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: GAP.large,
    paddingTop: GAP.large,
    paddingBottom: GAP.small,
    gap: GAP.medium,
  },
});
