import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, Placeholder, Scroll } from '@/components/common';
import { clearFilter } from '@/stores/filterStore';
import { LastImportCard } from './LastImportCard';

export function DoneStep({ tradeCount, onRestart }: { tradeCount: number; onRestart(): void }) {
  const { t } = useTranslation();
  return (
    <Scroll>
      <Placeholder
        icon="check_circle"
        tone="gain"
        title={t('transfer.import.done.title', { count: tradeCount })}
        message={t('transfer.import.done.body')}
      >
        <Button label={t('transfer.import.done.journal')} onPress={openUnfilteredJournal} />
        <Button look="outlined" label={t('transfer.import.done.another')} onPress={onRestart} />
      </Placeholder>
      <LastImportCard onUndone={onRestart} />
    </Scroll>
  );
}

function openUnfilteredJournal(): void {
  clearFilter();
  router.dismissTo('/journal');
}
