import { useEffect } from 'react';
import type { Review } from '@domain/sync/contract';
import type { Day } from '@domain/time/zone';
import { useCelebrate } from './useProgress';
import { usePorts } from './useRuntime';
import { useSession } from './useSession';

/** Earns a review's XP the first time that it is shown. If that can't be stored, the next showing earns it. */
export function useReviewRead(period: Review['period'], start: Day): void {
  const { journal } = useSession();
  const { crashes } = usePorts();
  const celebrate = useCelebrate();
  useEffect(() => {
    journal
      .markReviewRead(period, start)
      .then(celebrate, (error: unknown) => crashes.report(error, 'storage'));
  }, [celebrate, crashes, journal, period, start]);
}
