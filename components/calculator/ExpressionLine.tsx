import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AutoFitText } from '@/components/ui/AutoFitText';
import { DISPLAY_COLORS } from '@/constants/tokens';
import { useApp, useAppState } from '@/context/app';
import { useTranslation } from '@/context/translation';
import { LINE_SPACING } from '@/lib/layout/display-layout';
import { expressionEms } from '@/lib/layout/expression-width';
import { WrittenCalculation } from './WrittenCalculation';

/** The whole calculation. The scroller is mirrored, so that it rests at the end as the line grows. */
export function ExpressionLine({ width, size }: { width: number; size: number }): ReactNode {
  const { store } = useApp();
  const { t } = useTranslation();
  const overflows = useAppState(({ calculation }) => expressionEms(calculation) * size > width);
  const scrollView = useRef<ScrollView>(null);
  const isScrolledBack = useRef(false);
  useEffect(
    () =>
      store.subscribe((state, previous) => {
        if (isScrolledBack.current && state.calculation !== previous.calculation) {
          scrollView.current?.scrollTo({ x: 0, animated: false });
        }
      }),
    [store],
  );
  return (
    <View style={[styles.row, { height: Math.ceil(size * LINE_SPACING) + 2 }]}>
      {/* Without it, 18.55 cut by the edge would read as 8.55. */}
      {overflows && (
        <AutoFitText
          aria-hidden
          testID="expression-more"
          text="…"
          weight="medium"
          color={DISPLAY_COLORS.textSecondary}
          width={width}
          size={size}
        />
      )}
      <ScrollView
        ref={scrollView}
        horizontal
        role="group"
        aria-label={t('display.expression')}
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          isScrolledBack.current = nativeEvent.contentOffset.x > 0;
        }}
        style={styles.scrollView}
      >
        <View testID="expression" style={styles.line}>
          <WrittenCalculation size={size} />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  scrollView: { flex: 1, alignSelf: 'stretch', transform: [{ scaleX: -1 }] },
  line: { flexDirection: 'row', alignItems: 'center', transform: [{ scaleX: -1 }] },
});
