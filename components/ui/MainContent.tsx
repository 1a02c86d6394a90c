import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** A screen's own content. While a sheet or dialog covers it, Tab and screen readers skip it. */
export function MainContent({ covered, ...props }: ViewProps & { covered: boolean }): ReactNode {
  return (
    <View
      role="main"
      collapsable={false}
      aria-hidden={covered}
      {...(Platform.OS === 'web' && { inert: covered })}
      {...props}
    />
  );
}
