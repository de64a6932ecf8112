import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in a background render, so the screen around them appears first. */
export const DeferredContent = ({ children }: { children: ReactNode }) =>
  useDeferredValue(true, false) ? children : null;
