import type { RefObject } from 'react';
import type { ScrollView } from 'react-native';

/** A phone's scroll view follows a mouse by itself. The web sibling adds that for browsers. */
export function useMouseScrolling(_scrollView: RefObject<ScrollView | null>): void {}
