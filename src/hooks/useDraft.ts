import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import { tradeValuesSchema, type TradeValues } from '@/validators/tradeValues';
import { queryKeys } from './queryKeys';
import { usePorts } from './useRuntime';
import { useSession } from './useSession';
import { differs, type TradeForm } from './useTradeForm';

const PAUSE_MS = 250;

/** What was left in a form when the app was last closed. Undefined while it is being read. */
export function useStoredDraft(name: string): TradeValues | null | undefined {
  const { journal } = useSession();
  const { data, isError } = useQuery({
    queryKey: queryKeys.draft(name),
    queryFn: async () => tradeValuesSchema.safeParse(await journal.readLocal(localName(name))).data ?? null,
    staleTime: Infinity,
  });
  return isError ? null : data;
}

/** Stores the form as it is typed. Returns how to drop the draft, once it is saved or discarded. */
export function useDraftKeeper(
  name: string,
  { subscribe, getValues }: TradeForm<TradeValues>,
  initial: TradeValues,
): () => Promise<void> {
  const { journal } = useSession();
  const { crashes } = usePorts();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  // A full disk shows when the user saves; until then the form itself still holds everything.
  const store = useCallback(
    (draft: TradeValues | null) => {
      clearTimeout(timer.current);
      return journal
        .writeLocal(localName(name), draft)
        .catch((error: unknown) => crashes.report(error, 'storage'));
    },
    [crashes, journal, name],
  );

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback() {
          clearTimeout(timer.current);
          timer.current = setTimeout(
            () => store(differs(getValues(), initial) ? getValues() : null),
            PAUSE_MS,
          );
        },
      }),
    [getValues, initial, store, subscribe],
  );

  return () => store(null);
}

function localName(name: string): string {
  return `draft.${name}`;
}
