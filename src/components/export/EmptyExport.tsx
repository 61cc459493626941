import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, Placeholder, Scroll } from '@/components/common';
import { logTrade } from '@/lib/navigation';

export function EmptyExport() {
  const { t } = useTranslation();
  return (
    <Scroll>
      <Placeholder
        icon="ios_share"
        title={t('transfer.export.emptyTitle')}
        message={t('transfer.export.emptyBody')}
      >
        <Button label={t('common.logTrade')} onPress={logTrade} />
        <Button look="outlined" label={t('settings.import')} onPress={() => router.replace('/import')} />
      </Placeholder>
    </Scroll>
  );
}
