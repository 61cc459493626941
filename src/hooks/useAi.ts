import { useIsMutating, useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { balanceAt, CREDIT_COSTS } from '@domain/credits';
import { XP_AMOUNTS } from '@domain/progress/xp';
import type { JobStatus, Review } from '@domain/sync/contract';
import type { Day } from '@domain/time/zone';
import { hasCode } from '@/services/apiError';
import { useClockStore } from '@/stores/clockStore';
import { queryKeys } from './queryKeys';
import { useJournal, useJournalValue } from './useJournal';
import { useCelebrate } from './useProgress';
import { useSession } from './useSession';

export type AiJob = ReturnType<typeof useAiJob>;

interface AiJobOptions {
  mutationKey: string[];
  cost: number;
  /** The latest attempt that the journal knows of. */
  latest: { status: JobStatus } | undefined;
  ask(options: { idempotencyKey: string; timeZone: string }): Promise<unknown>;
}

/** With the Monday grants that are due. Null until the first sync. */
export function useBalance(): number | null {
  const credits = useJournal((snapshot) => snapshot.credits);
  return useClockStore(({ now }) => credits && balanceAt(credits, now));
}

export function useAnalyses(tradeId: string) {
  const session = useSession();
  const celebrate = useCelebrate();
  const analyses = useJournalValue((journal) => journal.analyses(tradeId));
  const job = useAiJob({
    mutationKey: queryKeys.analysis(tradeId),
    cost: CREDIT_COSTS.analysis,
    latest: analyses[0],
    ask: (options) =>
      session.analyze(tradeId, options).then(() => celebrate([{ amount: XP_AMOUNTS.analysis }])),
  });
  return { job, done: analyses.filter(({ status }) => status === 'done') };
}

export function useSummary(period: Review['period'], start: Day) {
  const session = useSession();
  const review = useJournal(({ reviews }) =>
    reviews.find((each) => each.period === period && each.periodStart === start),
  );
  const job = useAiJob({
    mutationKey: queryKeys.summary(period, start),
    cost: CREDIT_COSTS.review_summary,
    latest: review,
    ask: (options) => session.summarize(period, start, options),
  });
  return { job, review };
}

function useAiJob({ mutationKey, cost, latest, ask }: AiJobOptions) {
  // When no answer came the job may have run, so asking again names the same one and can't be charged twice.
  const unanswered = useRef<{ idempotencyKey: string; known: unknown }>(null);
  const { mutate, error, variables } = useMutation({
    mutationKey,
    async mutationFn(known: AiJobOptions['latest']) {
      const earlier = unanswered.current;
      const idempotencyKey = earlier && earlier.known === known ? earlier.idempotencyKey : randomUUID();
      unanswered.current = null;
      await ask({ idempotencyKey, timeZone: useClockStore.getState().timeZone }).catch((failure: unknown) => {
        if (hasCode(failure, 'unreachable', 'unavailable')) unanswered.current = { idempotencyKey, known };
        throw failure;
      });
    },
  });

  const isRunning = useIsMutating({ mutationKey }) > 0 || latest?.status === 'pending';
  const cameByPull = latest !== variables && latest?.status === 'done';
  return {
    cost,
    isRunning,
    hasFailed: !isRunning && !cameByPull && (error !== null || latest?.status === 'failed'),
    error,
    run: () => mutate(latest),
  };
}
