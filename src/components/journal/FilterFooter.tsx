import { useTranslation } from 'react-i18next';
import { Button, Row } from '@/components/common';
import { useFilteredEntries } from '@/hooks/useJournal';
import { clearFilter } from '@/stores/filterStore';

export function FilterFooter({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const trades = t('common.tradeCount', { count: useFilteredEntries().length });
  return (
    <Row wraps align="stretch">
      <Button grows look="outlined" label={t('journal.clear')} onPress={clearFilter} />
      <Button grows label={t('journal.show', { trades })} onPress={onClose} />
    </Row>
  );
}
