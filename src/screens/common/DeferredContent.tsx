import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in a second, interruptible render. For content below the first screenful. */
export const DeferredContent = ({ children }: { children: ReactNode }) =>
  useDeferredValue(true, false) ? children : null;
