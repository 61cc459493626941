import { useTranslation } from 'react-i18next';
import { JournalGate, Screen } from '@/components/common';
import { ImportSteps } from '@/components/import/ImportSteps';
import { useBackButton } from '@/hooks/useBackButton';
import { useImport } from '@/hooks/useImport';

export default function ImportRoute() {
  const { t } = useTranslation();
  const importer = useImport();
  // Between picking a file and saving it, Back returns to the first step instead of leaving the screen.
  const isReviewing =
    (importer.preview.isPending || importer.preview.isSuccess) &&
    !importer.save.isPending &&
    !importer.save.isSuccess;
  useBackButton(isReviewing ? importer.resetImport : null);

  return (
    <Screen
      title={t('transfer.import.title')}
      exit="back"
      onExit={isReviewing ? importer.resetImport : undefined}
    >
      <JournalGate>
        <ImportSteps {...importer} />
      </JournalGate>
    </Screen>
  );
}
