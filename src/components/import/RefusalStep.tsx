import { useTranslation } from 'react-i18next';
import type { Refusal } from '@domain/import/problems';
import { Button, Placeholder, Scroll } from '@/components/common';
import { refusalText } from './wording';

export function RefusalStep({ refusal, onPick }: { refusal: Refusal; onPick(): void }) {
  const { t } = useTranslation();
  return (
    <Scroll>
      <Placeholder
        icon="error"
        tone="loss"
        title={t('transfer.import.refusedTitle')}
        message={refusalText(t, refusal)}
      >
        <Button label={t('transfer.import.pick.another')} onPress={onPick} />
      </Placeholder>
    </Scroll>
  );
}
