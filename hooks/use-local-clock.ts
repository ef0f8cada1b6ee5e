import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getLocalNow } from '@/lib/dates/local-time';

const TICK_MS = 30_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_MS);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The local `YYYY-MM-DD`. It changes at midnight, and on resume after midnight. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, () => getLocalNow().date);
}

/** The local hour, from 0 to 23. */
export function useLocalHour(): number {
  return useSyncExternalStore(subscribeToClock, () => Number(getLocalNow().time.slice(0, 2)));
}
