import { useTranslation } from 'react-i18next';
import { SPREADSHEET_TEMPLATE } from '@domain/import/brokers/spreadsheet';
import { IMPORT_LIMITS } from '@domain/import/problems';
import { Button, Card, Column, Notice, Placeholder, Scroll, Section, Text } from '@/components/common';
import { useShareFile } from '@/hooks/useExport';
import { LastImportCard } from './LastImportCard';

const SOURCES = ['tastytrade', 'schwab', 'robinhood', 'ibkr', 'sheet'] as const;
const TEMPLATE_FILE = { name: 'tickquill-template.csv', mimeType: 'text/csv', text: SPREADSHEET_TEMPLATE };

export function PickStep({ errorMessage, onPick }: { errorMessage?: string; onPick(): void }) {
  const { t } = useTranslation();
  const shareFile = useShareFile();
  return (
    <Scroll>
      {!!errorMessage && <Notice tone="loss" message={errorMessage} />}
      <Card isList>
        <Placeholder
          icon="upload_file"
          title={t('transfer.import.pick.title')}
          message={t('transfer.import.pick.body', IMPORT_LIMITS)}
        >
          <Button label={t('transfer.import.pick.action')} onPress={onPick} />
        </Placeholder>
      </Card>
      <Text variant="caption" align="center">
        {t('transfer.import.pick.privacy')}
      </Text>
      <LastImportCard />
      <Section title={t('transfer.import.pick.guide')}>
        <Card>
          {SOURCES.map((source) => (
            <Column key={source}>
              <Text variant="strong">{t(`transfer.import.source.${source}`)}</Text>
              <Text variant="caption">{t(`transfer.import.guide.${source}`)}</Text>
            </Column>
          ))}
          <Button
            look="outlined"
            icon="ios_share"
            label={t('transfer.import.pick.template')}
            onPress={() => shareFile(TEMPLATE_FILE)}
          />
        </Card>
      </Section>
    </Scroll>
  );
}
