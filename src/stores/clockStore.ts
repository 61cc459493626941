import { create } from 'zustand';
import { dateToDay } from '@domain/time/days';

/** The time as screens see it. It moves in ticks, so weeks, streaks and balances roll over while the app is open. */
export const useClockStore = create(readClock);

export function tickClock(): void {
  useClockStore.setState(readClock());
}

function readClock() {
  const now = new Date();
  return { now, today: dateToDay(now), timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone };
}
