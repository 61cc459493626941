import type { Session } from '@/account/types';
import { useSessionStore } from '@/stores/sessionStore';

/** For screens behind the sign-in. */
export function useSession(): Session {
  const state = useSessionStore();
  if (state.phase !== 'signedIn') throw new Error('This screen needs a signed-in user');
  return state.session;
}
