import { memo, type ReactNode, useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import { DISPLAY_COLORS, RADIUS } from '@/constants/tokens';
import { Deferred } from './Deferred';

const Gradient = memo(function Gradient(): ReactNode {
  // In a browser, a gradient that shares its id with one on a hidden screen draws nothing.
  const id = `gradient${useId().replace(/\W/g, '')}`;
  return (
    <View aria-hidden style={styles.gradient}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
            {DISPLAY_COLORS.gradient.map(({ offset, color }) => (
              <Stop key={offset} offset={offset} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});

/** A rounded panel on the display's gradient. */
export function GradientPanel({ style, children, ...props }: ViewProps): ReactNode {
  return (
    <View {...props} style={[styles.panel, style]}>
      <Deferred>
        <Gradient />
      </Deferred>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderRadius: RADIUS.panel,
    overflow: 'hidden',
    backgroundColor: DISPLAY_COLORS.background,
  },
  gradient: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
