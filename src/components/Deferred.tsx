import { type PropsWithChildren, useDeferredValue } from 'react';

/** Mounts `children` after the first frame, so that content below the fold does not delay it. */
export function Deferred({ children }: PropsWithChildren) {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : null;
}
