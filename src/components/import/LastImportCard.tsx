import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, Meter, Section } from '@/components/common';
import { useImportUndo, useLastImport } from '@/hooks/useImportUndo';
import { formatInstant } from '@/lib/dates';
import { dotted } from '@/lib/lists';
import { confirm } from '@/stores/overlayStore';

/** The latest import on this device, with its undo button. Renders nothing when there is none. */
export function LastImportCard({ onUndone }: { onUndone?(): void }) {
  const { t } = useTranslation();
  const lastImport = useLastImport();
  const { undo, progress } = useImportUndo(onUndone);
  if (!lastImport) return null;
  const { fileName, tradeCount, importedAt } = lastImport;

  async function confirmUndo() {
    const isConfirmed = await confirm({
      title: t('transfer.import.undo.title'),
      message: t('transfer.import.undo.body', { name: fileName }),
      confirmLabel: t('transfer.import.undo.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) undo.mutate();
  }

  return (
    <Section title={t('transfer.import.undo.last')}>
      <Card>
        <ListRow
          icon="history"
          title={fileName}
          caption={dotted(t('common.tradeCount', { count: tradeCount }), formatInstant(importedAt))}
        />
        {undo.isPending && (
          <Meter label={t('transfer.import.working.undoing')} value={Math.round(progress * 100)} max={100} />
        )}
        <Button
          look="danger"
          label={t('transfer.import.undo.action')}
          isBusy={undo.isPending}
          onPress={confirmUndo}
        />
      </Card>
    </Section>
  );
}
