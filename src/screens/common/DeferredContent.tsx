import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** Mounts `children` in a later task, in an interruptible render. For content below the first screenful. */
export const DeferredContent = ({ children }: { children: ReactNode }) => {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(
      () => startTransition(() => setIsMounted(true)),
      0,
    );
    return () => clearTimeout(timer);
  }, []);
  return isMounted ? children : null;
};
