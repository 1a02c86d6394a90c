import { type RefObject, useEffect } from 'react';
import type { ScrollView } from 'react-native';

const DRAG_THRESHOLD = 6;

/** A browser scrolls sideways only by touch. This adds the wheel, and dragging with the mouse. */
export function useMouseScrolling(scrollView: RefObject<ScrollView | null>): void {
  useEffect(() => {
    if (!scrollView.current) return undefined;
    const row: HTMLElement = scrollView.current.getScrollableNode();
    let grip: { x: number; scrollLeft: number; dragged: boolean } | null = null;

    function onMouseMove({ buttons, clientX }: MouseEvent): void {
      if (buttons !== 1) grip = null;
      if (!grip) return;
      grip.dragged ||= Math.abs(clientX - grip.x) > DRAG_THRESHOLD;
      if (grip.dragged) row.scrollLeft = grip.scrollLeft + grip.x - clientX;
    }

    function onClick(event: MouseEvent): void {
      if (grip?.dragged) event.stopPropagation();
      grip = null;
    }

    const listening = new AbortController();
    const options = { capture: true, passive: true, signal: listening.signal };
    row.addEventListener('wheel', ({ deltaY }) => row.scrollBy(deltaY, 0), options);
    row.addEventListener(
      'mousedown',
      ({ clientX }) => {
        grip = { x: clientX, scrollLeft: row.scrollLeft, dragged: false };
      },
      options,
    );
    row.addEventListener('click', onClick, options);
    window.addEventListener('mousemove', onMouseMove, options);
    return () => listening.abort();
  }, [scrollView]);
}
