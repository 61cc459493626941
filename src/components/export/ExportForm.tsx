import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EXPORT_KINDS, type ExportFile, type ExportKind } from '@domain/export/files';
import { isFiltering } from '@domain/insights/filter';
import {
  Button,
  Card,
  ChoiceRow,
  Footer,
  Meter,
  Notice,
  Scroll,
  Section,
  Text,
  Toggle,
} from '@/components/common';
import { useExport, useShareFile } from '@/hooks/useExport';
import { useEntries, useFilteredEntries } from '@/hooks/useJournal';
import { useFilterStore } from '@/stores/filterStore';
import { PartsSheet } from './PartsSheet';

const SCOPES = ['all', 'filtered'] as const;

export function ExportForm({ initialScope }: { initialScope: (typeof SCOPES)[number] }) {
  const { t } = useTranslation();
  const { build, progress } = useExport();
  const shareFile = useShareFile();
  const hasFilter = useFilterStore(isFiltering);
  const entriesByScope = { all: useEntries(), filtered: useFilteredEntries() };
  const [scope, setScope] = useState(initialScope);
  const [kind, setKind] = useState<ExportKind>('executions');
  const entries = entriesByScope[kind === 'backup' ? 'all' : scope];

  function shareSingleFile([file, ...otherParts]: ExportFile[]) {
    if (file && otherParts.length === 0) shareFile(file);
  }

  return (
    <>
      <Scroll>
        <Section title={t('transfer.export.format')}>
          <Card role="radiogroup" aria-label={t('transfer.export.format')}>
            {EXPORT_KINDS.map((option) => (
              <ChoiceRow
                key={option}
                role="radio"
                title={t(`transfer.export.kind.${option}`)}
                caption={t(`transfer.export.about.${option}`)}
                isChosen={option === kind}
                onPress={() => setKind(option)}
              />
            ))}
          </Card>
        </Section>
        {hasFilter && kind !== 'backup' && (
          <Section title={t('transfer.export.scope')}>
            <Toggle
              label={t('transfer.export.scope')}
              options={SCOPES}
              value={scope}
              nameOf={(option) => t(`transfer.export.${option}`, { count: entriesByScope[option].length })}
              onChange={setScope}
            />
          </Section>
        )}
        {entries.length === 0 && <Notice tone="caution" message={t('transfer.export.noMatch')} />}
        <Text variant="caption">{t('transfer.export.privacy')}</Text>
      </Scroll>
      <Footer>
        {build.isPending && progress > 0 && (
          <Meter label={t('transfer.export.writing')} value={Math.round(progress * 100)} max={100} />
        )}
        <Button
          icon="ios_share"
          label={t('transfer.export.share', { count: entries.length })}
          isBusy={build.isPending}
          isDisabled={entries.length === 0}
          onPress={() => build.mutate({ kind, entries }, { onSuccess: shareSingleFile })}
        />
      </Footer>
      {build.data && build.data.length > 1 && <PartsSheet parts={build.data} onClose={build.reset} />}
    </>
  );
}
