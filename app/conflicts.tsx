import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, JournalGate, Placeholder, Screen, Scroll } from '@/components/common';
import { Comparison } from '@/components/conflict/Comparison';
import { useConflicts } from '@/hooks/useConflicts';
import { goBack } from '@/lib/navigation';

export default function ConflictsRoute() {
  const { t } = useTranslation();
  const { tradeId } = useLocalSearchParams<{ tradeId?: string }>();
  const [conflict, ...waiting] = useConflicts(tradeId);
  return (
    <Screen
      title={t('conflict.title')}
      subtitle={waiting.length > 0 ? t('conflict.more', { count: waiting.length }) : undefined}
      exit="back"
    >
      <JournalGate>
        <Scroll>
          {conflict ? (
            <Comparison
              key={conflict.id}
              conflict={conflict}
              onSettled={() => waiting.length === 0 && goBack()}
            />
          ) : (
            <Placeholder
              icon="check_circle"
              tone="gain"
              title={t('conflict.noneTitle')}
              message={t('conflict.noneBody')}
            >
              <Button label={t('common.done')} onPress={goBack} />
            </Placeholder>
          )}
        </Scroll>
      </JournalGate>
    </Screen>
  );
}
