import { useEffect, useState } from 'react';

/** Returns true once `condition` has held for `delayMs` without interruption. */
export function useIsSustained(condition: boolean, delayMs: number): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    if (!condition) {
      return undefined;
    }
    const timer = setTimeout(() => setHasDelayElapsed(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
    };
  }, [condition, delayMs]);

  return condition && hasDelayElapsed;
}
