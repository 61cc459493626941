import { useTranslation } from 'react-i18next';
import { Button, Placeholder } from '@/components/common';
import { logTrade } from '@/lib/navigation';

export function EmptyPeriod() {
  const { t } = useTranslation();
  return (
    <Placeholder icon="calendar_month" title={t('errors.empty_period')} message={t('reviews.emptyBody')}>
      <Button look="outlined" label={t('common.logTrade')} onPress={logTrade} />
    </Placeholder>
  );
}
