import { useEffect, useState, type ReactNode } from 'react';

interface DeferredContentProps {
  children: ReactNode;
  fallback?: ReactNode;
}

/**
 * Mounts `children` in a later task, which shortens a screen's first render. It uses
 * no transition, because every store update of a refresh would restart that.
 */
export const DeferredContent = ({
  children,
  fallback = null,
}: DeferredContentProps) => {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsMounted(true), 0);
    return () => clearTimeout(timer);
  }, []);
  return isMounted ? children : fallback;
};
