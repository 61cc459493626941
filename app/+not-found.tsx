import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, Placeholder, Screen } from '@/components/common';
import { useSessionStore } from '@/stores/sessionStore';

export default function NotFoundRoute() {
  const { t } = useTranslation();
  const start = useSessionStore((state) => (state.phase === 'signedIn' ? '/' : '/sign-in'));
  return (
    <Screen>
      <Placeholder icon="info" title={t('common.missingTitle')} message={t('common.missingBody')}>
        <Button label={t('common.toDashboard')} onPress={() => router.replace(start)} />
      </Placeholder>
    </Screen>
  );
}
