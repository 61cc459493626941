import { router } from 'expo-router';
import { derivedId } from '@domain/ids';
import type { Dimension } from '@domain/insights/breakdowns';
import type { Review } from '@domain/sync/contract';
import type { DayRange } from '@domain/time/periods';
import type { Day } from '@domain/time/zone';

/** A screen opened by a link has nothing behind it, so it leads to the Dashboard. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function returnToTabs(): void {
  if (router.canDismiss()) router.dismissAll();
  else router.replace('/');
}

export function logTrade(): void {
  router.navigate('/trade/new');
}

export function openTrade(tradeId: string): void {
  router.navigate(`/trade/${tradeId}`);
}

export function openReview(period: Review['period'], start: Day): void {
  router.navigate(`/review/${period}/${start}`);
}

/** Lists the trades behind one row of a breakdown, or behind a habit. */
export function openGroup(range: DayRange, by: Dimension | 'habit', key: string): void {
  router.navigate({ pathname: '/insights/trades', params: { ...range, by, group: groupParam(key) } });
}

/** A key can be a user's tag, which the router would decode twice, so an address carries an id for it. */
export function groupParam(key: string): string {
  return derivedId('group', key);
}
