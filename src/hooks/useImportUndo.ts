import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  clearLastImport,
  readLastImport,
  readLastImportTrace,
  writeLastImport,
  type LastImport,
} from '@domain/import/lastImport';
import { undoImport, type ImportTrace } from '@domain/import/undo';
import { showToast } from '@/stores/overlayStore';
import { queryKeys } from './queryKeys';
import { useErrorToast } from './useErrorText';
import { usePorts } from './useRuntime';
import { useSession } from './useSession';

/** The import that can be undone on this device, if any. */
export function useLastImport(): LastImport | null {
  const { journal } = useSession();
  return useQuery({ queryKey: queryKeys.lastImport(), queryFn: () => readLastImport(journal) }).data ?? null;
}

/** Returns a function that stores what an undo needs. It never rejects, because the import itself is saved. */
export function useRecordImport(): (summary: LastImport, trace: ImportTrace) => Promise<void> {
  const { journal } = useSession();
  const refreshAfter = useRefreshAfter();
  return (summary, trace) => refreshAfter(writeLastImport(journal, summary, trace));
}

export function useImportUndo(onUndone?: () => void) {
  const { t } = useTranslation();
  const { journal } = useSession();
  const refreshAfter = useRefreshAfter();
  const [progress, setProgress] = useState(0);

  const undo = useMutation({
    async mutationFn() {
      setProgress(0);
      const changes = undoImport(await readLastImportTrace(journal), journal.versions());
      await journal.commitMany(changes, (changedCount, total) =>
        setProgress(changedCount / Math.max(total, 1)),
      );
      await refreshAfter(clearLastImport(journal));
    },
    onSuccess() {
      showToast({ message: t('transfer.import.undo.done') });
      onUndone?.();
    },
    onError: useErrorToast(),
  });
  return { undo, progress };
}

/** Returns a function that awaits a write of the last import, reports its failure, and reloads the query. */
function useRefreshAfter(): (write: Promise<void>) => Promise<void> {
  const { crashes } = usePorts();
  const queryClient = useQueryClient();
  return async (write) => {
    await write.catch((error: unknown) => crashes.report(error, 'storage'));
    await queryClient.invalidateQueries({ queryKey: queryKeys.lastImport() });
  };
}
