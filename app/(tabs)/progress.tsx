import { useTranslation } from 'react-i18next';
import { XP_AMOUNTS } from '@domain/progress/xp';
import { Button, CardList, Column, JournalGate, Placeholder, Screen, Section } from '@/components/common';
import { ProgressCards } from '@/components/progress/ProgressCards';
import { XpRow } from '@/components/progress/XpRow';
import { useJournal, useJournalValue } from '@/hooks/useJournal';
import { formatLongDay } from '@/lib/dates';
import { logTrade } from '@/lib/navigation';

export default function ProgressRoute() {
  const { t } = useTranslation();
  const events = useJournalValue((journal) => journal.xpEvents());
  const zone = useJournal((snapshot) => snapshot.zone);
  return (
    <Screen title={t('tabs.progress')}>
      <JournalGate>
        <CardList
          items={events}
          keyOf={({ id }) => id}
          groupOf={({ createdAt }) => zone.dayOf(createdAt)}
          titleOf={formatLongDay}
          render={(event) => <XpRow event={event} />}
          header={
            <Column gap="md">
              <ProgressCards />
              <Section title={t('progress.history')} />
            </Column>
          }
          empty={
            <Placeholder
              icon="bolt"
              title={t('progress.emptyTitle')}
              message={t('progress.emptyBody', XP_AMOUNTS)}
            >
              <Button label={t('common.logTrade')} onPress={logTrade} />
            </Placeholder>
          }
        />
      </JournalGate>
    </Screen>
  );
}
