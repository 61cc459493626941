import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FILTER_OUTCOMES } from '@domain/insights/filter';
import { tagsOf } from '@domain/insights/recents';
import { STRATEGIES } from '@domain/trades/schema';
import { Chip, Chips, Column, Field, Row, Sheet, ShortList, Text } from '@/components/common';
import { useEntries } from '@/hooks/useJournal';
import { toggled } from '@/lib/lists';
import { changeFilter, useFilterStore } from '@/stores/filterStore';
import { DateFilter } from './DateFilter';
import { FilterFooter } from './FilterFooter';

interface ChoicesProps<T> {
  title: string;
  options: readonly T[];
  chosen: readonly T[];
  nameOf(option: T): string;
  onChange(chosen: T[]): void;
}

/** Each change applies at once, so the count on the button is always what the list holds. */
export function FilterSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('journal.filters')} footer={<FilterFooter onClose={onClose} />} onClose={onClose}>
      <FilterFields />
    </Sheet>
  );
}

function FilterFields() {
  const { t } = useTranslation();
  const filter = useFilterStore();
  const entries = useEntries();
  const knownTags = useMemo(() => tagsOf(entries), [entries]);

  return (
    <>
      <Row wraps>
        <Field
          label={t('form.ticker')}
          autoCapitalize="characters"
          value={filter.ticker}
          onChangeText={(ticker) => changeFilter({ ticker })}
          width={120}
        />
        <Field
          label={t('journal.searchNotes')}
          autoCapitalize="none"
          value={filter.notes}
          onChangeText={(notes) => changeFilter({ notes })}
          width={120}
        />
      </Row>
      <Choices
        title={t('journal.outcome')}
        options={FILTER_OUTCOMES}
        chosen={filter.outcomes}
        nameOf={(outcome) => t(`trade.outcome.${outcome}`)}
        onChange={(outcomes) => changeFilter({ outcomes })}
      />
      <DateFilter />
      <Choices
        title={t('form.strategy')}
        options={STRATEGIES}
        chosen={filter.strategies}
        nameOf={(strategy) => t(`trade.strategy.${strategy}`)}
        onChange={(strategies) => changeFilter({ strategies })}
      />
      {knownTags.length > 0 && (
        <Choices
          title={t('form.tags')}
          options={knownTags}
          chosen={filter.tags}
          nameOf={String}
          onChange={(tags) => changeFilter({ tags })}
        />
      )}
    </>
  );
}

function Choices<T extends string>({ title, options, chosen, nameOf, onChange }: ChoicesProps<T>) {
  return (
    <Column role="group" aria-label={title}>
      <Text variant="overline">{title}</Text>
      <Chips>
        <ShortList
          items={options}
          limit={16}
          render={(option) => (
            <Chip
              key={option}
              label={nameOf(option)}
              isChosen={chosen.includes(option)}
              onPress={() => onChange(toggled(chosen, option))}
            />
          )}
        />
      </Chips>
    </Column>
  );
}
