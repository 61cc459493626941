import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isFiltering } from '@domain/insights/filter';
import { Column, IconButton, JournalGate, Screen, Toggle } from '@/components/common';
import { Calendar } from '@/components/journal/Calendar';
import { EmptyJournal } from '@/components/journal/EmptyJournal';
import { FilterSheet } from '@/components/journal/FilterSheet';
import { JournalNotices, Totals } from '@/components/journal/JournalHeader';
import { TradeList } from '@/components/trade/TradeList';
import { useFilteredEntries } from '@/hooks/useJournal';
import { useFilterStore } from '@/stores/filterStore';

const VIEWS = ['list', 'calendar'] as const;

export default function JournalRoute() {
  const { t } = useTranslation();
  const entries = useFilteredEntries();
  const isFiltered = useFilterStore(isFiltering);
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const [showsFilters, setShowsFilters] = useState(false);

  const listHeader = (
    <Column gap="sm">
      <JournalNotices />
      <Totals canExport entries={entries} />
    </Column>
  );

  return (
    <Screen
      title={t('tabs.journal')}
      toggle={
        <Toggle
          label={t('journal.view')}
          options={VIEWS}
          value={view}
          nameOf={(each) => t(`journal.${each}`)}
          onChange={setView}
        />
      }
      actions={
        <IconButton
          icon="tune"
          tone={isFiltered ? 'primary' : 'muted'}
          label={t('journal.filters')}
          onPress={() => setShowsFilters(true)}
        />
      }
    >
      <JournalGate>
        {view === 'list' ? (
          <TradeList items={entries} header={listHeader} empty={<EmptyJournal />} />
        ) : (
          <Calendar entries={entries} />
        )}
      </JournalGate>
      {showsFilters && <FilterSheet onClose={() => setShowsFilters(false)} />}
    </Screen>
  );
}
