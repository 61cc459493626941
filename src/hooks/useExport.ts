import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { exportFiles, type ExportFile, type ExportKind } from '@domain/export/files';
import type { Entry } from '@domain/trades/entry';
import { showToast } from '@/stores/overlayStore';
import { useErrorToast } from './useErrorText';
import { usePorts } from './useRuntime';
import { useSession } from './useSession';

/** Builds the export files for a list of entries. */
export function useExport() {
  const { journal } = useSession();
  const [progress, setProgress] = useState(0);
  const build = useMutation({
    mutationFn({ kind, entries }: { kind: ExportKind; entries: readonly Entry[] }) {
      setProgress(0);
      return exportFiles(kind, entries, {
        zone: journal.snapshot().zone,
        now: new Date(),
        onProgress: setProgress,
      });
    },
    onError: useErrorToast(),
  });
  return { build, progress };
}

/** Returns a function that opens the share sheet. It is not awaited: on iOS a cancelled share may never settle. */
export function useShareFile(): (file: ExportFile) => void {
  const { t } = useTranslation();
  const { files } = usePorts();
  return (file) => {
    files.share(file).catch(() => showToast({ message: t('transfer.export.failed'), isError: true }));
  };
}
