import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { periodAround } from '@domain/time/periods';
import { Button, IconButton, Row, Screen, Scroll } from '@/components/common';
import { ConflictNotice } from '@/components/conflict/ConflictNotice';
import { LevelCard } from '@/components/dashboard/LevelCard';
import { ExpiryPrompt, OpenPositions } from '@/components/dashboard/OpenPositions';
import { RecentTrades } from '@/components/dashboard/RecentTrades';
import { WeekCard } from '@/components/dashboard/WeekCard';
import { InsightsLink } from '@/components/insights/InsightsLink';
import { SyncButton, SyncProgress } from '@/components/settings/SyncStatus';
import { useToday } from '@/hooks/useJournal';
import { logTrade, openReview } from '@/lib/navigation';

export default function DashboardRoute() {
  const { t } = useTranslation();
  const week = periodAround('week', useToday());
  return (
    <Screen
      title={t('dashboard.title')}
      actions={
        <>
          <SyncButton />
          <IconButton
            icon="settings"
            label={t('settings.title')}
            onPress={() => router.navigate('/settings')}
          />
        </>
      }
    >
      <Scroll>
        <SyncProgress />
        <WeekCard week={week} />
        <LevelCard />
        <Row wraps align="stretch">
          <Button grows label={t('common.logTrade')} onPress={logTrade} />
          <Button
            grows
            look="outlined"
            label={t('dashboard.review')}
            onPress={() => openReview('week', week.from)}
          />
        </Row>
        <ConflictNotice />
        <ExpiryPrompt />
        <RecentTrades week={week} />
        <OpenPositions />
        <InsightsLink />
      </Scroll>
    </Screen>
  );
}
