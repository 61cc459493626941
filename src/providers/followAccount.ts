import type { QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { shallow } from 'zustand/shallow';
import { deviceZone } from '@domain/time/zone';
import type { Account, Session } from '@/account/types';
import { useAppearanceStore } from '@/stores/appearanceStore';
import { tickClock, useClockStore } from '@/stores/clockStore';
import { clearFilter } from '@/stores/filterStore';
import { showToast } from '@/stores/overlayStore';
import { useSessionStore } from '@/stores/sessionStore';

const TICK_MS = 20_000;

/** Opens the stored session and keeps the stores in step with whoever is signed in. Returns how to stop. */
export function followAccount(account: Account, queries: QueryClient): () => void {
  let leaveSession: (() => void) | undefined;

  function follow() {
    const state = account.state();
    leaveSession?.();
    // Nothing of one user may be left on screen for the next.
    queries.clear();
    clearFilter();
    showToast(null);
    leaveSession = state.phase === 'signedIn' ? followSession(state.session) : undefined;
    useSessionStore.setState(state, true);
  }

  follow();
  const unsubscribe = account.subscribe(follow);
  void account.restore();
  return () => {
    unsubscribe();
    leaveSession?.();
  };
}

function followSession({ journal, sync }: Session): () => void {
  function applySettings() {
    const { theme, currencySymbol } = journal.snapshot().settings;
    const chosen = { theme, currencySymbol };
    if (!shallow(chosen, useAppearanceStore.getState())) useAppearanceStore.setState(chosen);
  }

  applySettings();
  tickClock();
  const ticker = setInterval(tickClock, TICK_MS);
  const appState = AppState.addEventListener('change', (state) => {
    tickClock();
    sync.setActive(state === 'active');
  });
  const leaveJournal = journal.subscribe(applySettings);
  const leaveClock = useClockStore.subscribe((clock, before) => {
    if (clock.timeZone !== before.timeZone) journal.setZone(deviceZone());
  });

  return () => {
    clearInterval(ticker);
    appState.remove();
    leaveJournal();
    leaveClock();
  };
}
