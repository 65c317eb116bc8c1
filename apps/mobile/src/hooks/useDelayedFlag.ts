import { useEffect, useState } from 'react';

/** True once `flag` has stayed true for `delayMs`, so that a brief state does not flicker. */
export function useDelayedFlag(flag: boolean, delayMs: number): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    if (!flag) return;
    const timer = setTimeout(() => setHasDelayElapsed(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
    };
  }, [flag, delayMs]);

  return flag && hasDelayElapsed;
}
