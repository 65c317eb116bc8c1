import { type ReactNode, useEffect, useState } from 'react';

interface DeferredMountProps {
  /** When false, the children mount with their parent. */
  isDeferred: boolean;
  children: ReactNode;
}

/**
 * Mounts `children` once their parent has answered the tap. It starts no transition, which
 * background work would interrupt and in which `useDeferredValue` would skip its initial value.
 */
export function DeferredMount({ isDeferred, children }: DeferredMountProps): ReactNode {
  const [isMounted, setIsMounted] = useState(!isDeferred);
  useEffect(() => {
    if (isMounted) return;
    const frameId = requestAnimationFrame(() => setIsMounted(true));
    return () => cancelAnimationFrame(frameId);
  }, [isMounted]);
  return isMounted && children;
}
