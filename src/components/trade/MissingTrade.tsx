import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, JournalGate, Placeholder, Screen } from '@/components/common';

/** For a trade that isn't in memory: the journal may still be loading, or the trade is gone. */
export function MissingTrade() {
  const { t } = useTranslation();
  return (
    <Screen title={t('trade.title')} exit="back">
      <JournalGate>
        <Placeholder icon="delete" title={t('trade.missingTitle')} message={t('trade.missingBody')}>
          <Button label={t('trade.toJournal')} onPress={() => router.dismissTo('/journal')} />
        </Placeholder>
      </JournalGate>
    </Screen>
  );
}
