import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { tradesToSave, type ImportPlan } from '@domain/import/plan';
import { planImport } from '@domain/import/planImport';
import type { Answers } from '@domain/import/problems';
import { traceOf } from '@domain/import/undo';
import { deviceZone, NEW_YORK } from '@domain/time/zone';
import type { PickedFile } from '@/lib/ports';
import type { Journal } from '@/storage/types';
import { useRecordImport } from './useImportUndo';
import { usePorts } from './useRuntime';
import { useSession } from './useSession';

export interface ImportRequest {
  file: PickedFile;
  answers: Answers;
  /** The time zone of the file's times that name none. */
  zone: 'newYork' | 'deviceZone';
}

/** Drives an import: pick a file, preview it with the user's answers, and save the plan. */
export function useImport() {
  const { files, crashes } = usePorts();
  const { journal } = useSession();
  const recordImport = useRecordImport();
  const [progress, setProgress] = useState(0);
  const activeRequest = useRef<ImportRequest | null>(null);

  const preview = useMutation({
    async mutationFn(request: ImportRequest) {
      activeRequest.current = request;
      setProgress(0);
      const { entries } = journal.snapshot();
      const outcome = await planRequest(journal, request, (fraction) => {
        // Throwing stops the work on a large file after the user has cancelled or left the screen.
        if (activeRequest.current !== request) throw new Error('The import preview was cancelled');
        setProgress(fraction);
      });
      return { outcome, entries };
    },
    onError(error, request) {
      if (activeRequest.current === request) crashes.report(error, 'import');
    },
  });

  const pick = useMutation({
    mutationFn: () => files.pick(),
    onSuccess(file) {
      if (file) preview.mutate({ file, answers: {}, zone: 'newYork' });
    },
  });

  const save = useMutation({
    async mutationFn({ request, plan }: { request: ImportRequest; plan: ImportPlan }) {
      setProgress(0);
      // A sync may have changed trades since the preview, and a stale plan would overwrite them.
      const isStale = journal.snapshot().entries !== preview.data?.entries;
      const currentPlan = isStale ? await replanRequest(journal, request) : plan;
      const versions = journal.versions();
      const trades = tradesToSave(currentPlan, versions);
      await journal.commitMany({ save: trades }, (savedCount, total) =>
        setProgress(savedCount / Math.max(total, 1)),
      );
      await recordImport(
        { fileName: request.file.name, importedAt: new Date().toISOString(), tradeCount: trades.length },
        traceOf(currentPlan, versions),
      );
      return trades.length;
    },
  });

  useEffect(
    () => () => {
      activeRequest.current = null;
    },
    [],
  );

  function resetImport(): void {
    activeRequest.current = null;
    pick.reset();
    preview.reset();
    save.reset();
  }

  return { pick, preview, save, progress, resetImport };
}

function planRequest(
  journal: Journal,
  { file, answers, zone }: ImportRequest,
  onProgress?: (fraction: number) => void,
) {
  return planImport(file, {
    journal: journal.versions(),
    now: new Date(),
    zone: zone === 'newYork' ? NEW_YORK : deviceZone(),
    answers,
    onProgress,
  });
}

async function replanRequest(journal: Journal, request: ImportRequest): Promise<ImportPlan> {
  const outcome = await planRequest(journal, request);
  if (outcome.kind !== 'plan')
    throw new Error(`Expected a plan for a previewed file, received a ${outcome.kind}`);
  return outcome.plan;
}
