import { type ReactNode, useDeferredValue } from 'react';

interface DeferredMountProps {
  /** When false, the children mount with their parent. */
  isDeferred: boolean;
  children: ReactNode;
}

/** Mounts `children` in an interruptible render, after their parent has answered the tap. */
export function DeferredMount({ isDeferred, children }: DeferredMountProps): ReactNode {
  return useDeferredValue(true, isDeferred ? false : undefined) && children;
}
