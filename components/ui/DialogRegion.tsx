import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { useDoubleTapShield } from './DoubleTapShield';

type Props = ViewProps & { title: string; onDismiss: () => void };

/** What Paper's Modal lacks in a browser: a dialog's role, Escape, and focus moved in and back. */
export function DialogRegion({ title, onDismiss, style, ...props }: Props): ReactNode {
  useDoubleTapShield();
  const region = useRef<View>(null);
  const [opener] = useState(() => (Platform.OS === 'web' ? document.activeElement : null));
  const dismissOnEscape = useEffectEvent((event: KeyboardEvent) => {
    if (event.key === 'Escape' && !event.repeat) onDismiss();
  });

  useLayoutEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    // Captured, because a text field stops its key events from bubbling.
    document.addEventListener('keydown', dismissOnEscape, true);
    return () => document.removeEventListener('keydown', dismissOnEscape, true);
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    if (!document.activeElement?.closest('[role=dialog]')) region.current?.focus();
    return () => {
      if (opener instanceof HTMLElement) opener.focus();
    };
  }, [opener]);

  return (
    <View
      ref={region}
      role="dialog"
      aria-modal
      aria-label={title}
      tabIndex={-1}
      style={[styles.region, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ region: { outlineStyle: 'solid', outlineWidth: 0 } });
