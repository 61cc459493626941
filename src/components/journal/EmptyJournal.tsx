import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, Placeholder } from '@/components/common';
import { useEntries } from '@/hooks/useJournal';
import { logTrade } from '@/lib/navigation';
import { clearFilter, useFilterStore } from '@/stores/filterStore';
import { isFiltering } from '@domain/insights/filter';

/** Says whether the journal is empty or only the filter matches nothing. */
export function EmptyJournal() {
  const { t } = useTranslation();
  const isFiltered = useFilterStore(isFiltering);

  if (useEntries().length > 0) {
    return (
      <Placeholder icon="filter_alt_off" title={t('journal.noMatchTitle')} message={t('journal.noMatchBody')}>
        <Button label={t('journal.clear')} onPress={clearFilter} />
      </Placeholder>
    );
  }
  return (
    <Placeholder icon="menu_book" title={t('journal.emptyTitle')} message={t('journal.emptyBody')}>
      <Button label={t('common.logTrade')} onPress={logTrade} />
      <Button look="outlined" label={t('settings.import')} onPress={() => router.navigate('/import')} />
      <Button look="plain" label={t('journal.clear')} isDisabled={!isFiltered} onPress={clearFilter} />
    </Placeholder>
  );
}
