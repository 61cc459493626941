import { useTranslation } from 'react-i18next';
import type { DayRange } from '@domain/time/periods';
import { PnlCard } from '@/components/charts/PnlCard';
import { Column, Stat, Stats, Text } from '@/components/common';
import { useBalance } from '@/hooks/useAi';
import { usePeriod } from '@/hooks/useJournal';
import { formatPeriod } from '@/lib/dates';
import { formatFixed, formatPercent } from '@/lib/numbers';

export function WeekCard({ week }: { week: DayRange }) {
  const { t } = useTranslation();
  const { entries, overview } = usePeriod(week);
  const balance = useBalance();
  return (
    <PnlCard period={formatPeriod('week', week)} entries={entries} netPnl={overview.netPnl} height={48}>
      {entries.length === 0 && (
        <Column>
          <Text variant="strong">{t('dashboard.emptyTitle')}</Text>
          <Text variant="caption">{t('dashboard.emptyBody')}</Text>
        </Column>
      )}
      <Stats>
        <Stat label={t('common.trades')} value={formatFixed(overview.count)} />
        <Stat label={t('common.winRate')} value={formatPercent(overview.winRate)} />
        <Stat label={t('common.averageScore')} value={formatFixed(overview.averageScore)} />
        <Stat label={t('dashboard.credits')} value={formatFixed(balance)} />
      </Stats>
    </PnlCard>
  );
}
