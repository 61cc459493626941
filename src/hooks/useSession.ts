import { useState } from 'react';
import type { Session } from '@/account/types';
import { useSessionStore } from '@/stores/sessionStore';

/** The session at the time of mounting: a closing sheet still renders after the user has been signed out. */
export function useSession(): Session {
  const [session] = useState(getCurrentSession);
  return session;
}

function getCurrentSession(): Session {
  const state = useSessionStore.getState();
  if (state.phase !== 'signedIn')
    throw new Error(`useSession requires phase "signedIn", got "${state.phase}"`);
  return state.session;
}
