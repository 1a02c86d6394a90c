import { createContext, type PropsWithChildren, type ReactNode, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/tokens';

/** A field calls this with its own view to be kept in sight. */
export const ScrollIntoViewContext = createContext<(field: View | null) => void>(() => {});

/** A form's body. It keeps the field being typed, with its message, above the on-screen keyboard. */
export function FormScrollView({ children }: PropsWithChildren): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const kept = useRef<View | null>(null);
  const viewport = useRef({ top: 0, height: 0 });

  const scrollIntoView = useCallback((field: View | null) => {
    kept.current = field;
    if (!content.current || viewport.current.height === 0) return;
    field?.measureLayout(content.current, (_left, top, _width, height) => {
      const leastScroll = top + height + SPACE.sm - viewport.current.height;
      const y = Math.min(Math.max(viewport.current.top, leastScroll), top);
      scrollView.current?.scrollTo({ y, animated: false });
    });
  }, []);

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewport.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        scrollIntoView(kept.current);
      }}
      onContentSizeChange={() => scrollIntoView(kept.current)}
    >
      <View ref={content} collapsable={false} style={styles.content}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.sm,
    gap: SPACE.md,
  },
});
