import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

/** Renders its children just after the first frame, so that keys and fields do not wait for them. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) && children;
}
