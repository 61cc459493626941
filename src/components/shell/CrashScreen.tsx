import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Placeholder, Screen } from '@/components/common';
import { usePorts } from '@/hooks/useRuntime';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { crashes } = usePorts();

  useEffect(() => crashes.report(error, 'render'), [crashes, error]);

  return (
    <Screen>
      <Placeholder icon="error" tone="loss" title={t('common.crashTitle')} message={t('common.crashBody')}>
        <Button label={t('common.retry')} onPress={() => void retry()} />
      </Placeholder>
    </Screen>
  );
}
