import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { JournalGate, Screen } from '@/components/common';
import { EmptyExport } from '@/components/export/EmptyExport';
import { ExportForm } from '@/components/export/ExportForm';
import { useEntries } from '@/hooks/useJournal';

export default function ExportRoute() {
  const { t } = useTranslation();
  const { filtered } = useLocalSearchParams<{ filtered?: string }>();
  const hasTrades = useEntries().length > 0;
  return (
    <Screen title={t('transfer.export.title')} exit="back">
      <JournalGate>
        {hasTrades ? <ExportForm initialScope={filtered === '1' ? 'filtered' : 'all'} /> : <EmptyExport />}
      </JournalGate>
    </Screen>
  );
}
