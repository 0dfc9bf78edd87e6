import { type PropsWithChildren, useDeferredValue } from 'react';

/** Mounts children in a background render, so that they do not delay their screen's first frame. */
export function DeferredContent({ children }: PropsWithChildren) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
