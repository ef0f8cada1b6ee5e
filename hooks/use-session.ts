import { useSyncExternalStore } from 'react';

import {
  SessionStoreContext,
  type SessionState,
  type SessionStore,
} from '@/lib/session/session-store';

import { useRequiredContext } from './use-required-context';

export function useSession(): SessionState & { sessionStore: SessionStore } {
  const sessionStore = useRequiredContext(SessionStoreContext, 'App');
  const state = useSyncExternalStore(sessionStore.subscribe, sessionStore.getState);
  return { ...state, sessionStore };
}
