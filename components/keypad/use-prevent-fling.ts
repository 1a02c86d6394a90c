import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Only Chromium needs this: see the web sibling. */
export function usePreventFling(_view: RefObject<View | null>, _enabled: boolean): void {}
