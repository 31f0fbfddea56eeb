import {useDeferredValue, type ReactNode} from 'react';

/** Mounts `children` in the background, so that their screen opens without waiting. */
export function Deferred({children}: {children: ReactNode}) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
