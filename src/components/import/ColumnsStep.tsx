import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MATCHABLE_FIELDS,
  REQUIRED_FIELDS,
  type ColumnMatch,
  type ColumnsQuestion,
  type MatchableField,
} from '@domain/import/problems';
import { Button, FieldError, Footer, Scroll, Section, SelectField } from '@/components/common';
import { dotted } from '@/lib/lists';

interface ColumnsStepProps {
  columns: ColumnsQuestion['columns'];
  initialMatch: ColumnMatch;
  onSubmit(match: ColumnMatch): void;
}

const NO_COLUMN = -1;
const OPTIONAL_FIELDS = MATCHABLE_FIELDS.filter((field) => !REQUIRED_FIELDS.includes(field));

export function ColumnsStep({ columns, initialMatch, onSubmit }: ColumnsStepProps) {
  const { t } = useTranslation();
  const [match, setMatch] = useState(initialMatch);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const columnIndexes = columns.map((_, index) => index);
  const missingFields = REQUIRED_FIELDS.filter((field) => match[field] === undefined);
  const getFieldLabel = (field: MatchableField) => t(`transfer.import.field.${field}`);

  function getColumnLabel(index: number): string {
    const column = columns[index];
    if (!column) return t('transfer.import.question.columns.none');
    return dotted(
      column.name || t('transfer.import.question.columns.unnamed', { number: index + 1 }),
      column.sample,
    );
  }

  function submitMatch() {
    setWasSubmitted(true);
    if (missingFields.length === 0) onSubmit(match);
  }

  function renderField(field: MatchableField) {
    const isRequired = REQUIRED_FIELDS.includes(field);
    return (
      <SelectField
        key={field}
        label={getFieldLabel(field)}
        options={isRequired ? columnIndexes : [NO_COLUMN, ...columnIndexes]}
        value={match[field] ?? (isRequired ? null : NO_COLUMN)}
        isInvalid={wasSubmitted && missingFields.includes(field)}
        nameOf={getColumnLabel}
        onChange={(index) => setMatch(assignColumn(match, field, index))}
      />
    );
  }

  return (
    <>
      <Scroll>
        <Section
          title={t('transfer.import.question.columns.title')}
          note={t('transfer.import.question.columns.body')}
        >
          {REQUIRED_FIELDS.map(renderField)}
        </Section>
        <Section title={t('transfer.import.question.columns.optional')} note={t('transfer.import.sideHint')}>
          {OPTIONAL_FIELDS.map(renderField)}
        </Section>
      </Scroll>
      <Footer>
        {wasSubmitted && missingFields.length > 0 && (
          <FieldError
            message={t('transfer.import.question.columns.missing', {
              fields: missingFields.map(getFieldLabel).join(', '),
            })}
          />
        )}
        <Button label={t('transfer.import.question.columns.action')} onPress={submitMatch} />
      </Footer>
    </>
  );
}

/** A column serves one field, so assigning it removes it from the field that had it. */
function assignColumn(match: ColumnMatch, field: MatchableField, columnIndex: number): ColumnMatch {
  const otherAssignments = Object.entries(match).filter(([, index]) => index !== columnIndex);
  return {
    ...Object.fromEntries(otherAssignments),
    [field]: columnIndex === NO_COLUMN ? undefined : columnIndex,
  };
}
