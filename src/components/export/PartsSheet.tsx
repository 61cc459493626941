import { useTranslation } from 'react-i18next';
import type { ExportFile } from '@domain/export/files';
import { Column, ListRow, Sheet, Text } from '@/components/common';
import { useShareFile } from '@/hooks/useExport';

/** Lists the files of an export that was divided. The share sheet takes one file at a time. */
export function PartsSheet({ parts, onClose }: { parts: ExportFile[]; onClose(): void }) {
  const { t } = useTranslation();
  const shareFile = useShareFile();
  return (
    <Sheet title={t('transfer.export.title')} onClose={onClose}>
      <Text tone="muted">{t('transfer.export.parts')}</Text>
      <Column>
        {parts.map((part, index) => (
          <ListRow
            key={part.name}
            icon="ios_share"
            title={t('transfer.export.part', { number: index + 1, count: parts.length })}
            caption={part.name}
            onPress={() => shareFile(part)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
