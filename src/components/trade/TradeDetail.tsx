import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { TradeActions } from '@/components/actions/TradeActions';
import { AnalysisCard } from '@/components/analysis/AnalysisCard';
import { PayoffCard } from '@/components/charts/PayoffCard';
import { Button, IconButton, Row, Screen, Scroll, Section } from '@/components/common';
import { useDeleteTrade } from '@/hooks/useDeleteTrade';
import { goBack } from '@/lib/navigation';
import type { JournalEntry } from '@/storage/types';
import { LegResults } from './LegResults';
import { Measures } from './Measures';
import { ResultCard } from './ResultCard';
import { Timeline } from './Timeline';
import { TradeHabits } from './TradeHabits';
import { TradeNotes } from './TradeNotes';
import { TradeNotices } from './TradeNotices';

/** An open trade leads with what can be done to it, and a closed one with its critique. */
export function TradeDetail({ entry }: { entry: JournalEntry }) {
  const { t } = useTranslation();
  const deleteTrade = useDeleteTrade(goBack);
  const { trade, result } = entry;
  const actions = <TradeActions entry={entry} />;
  const payoff = (!result.closed || trade.instrument === 'option') && <PayoffCard legs={trade.legs} />;
  const analysis = <AnalysisCard entry={entry} />;

  return (
    <Screen
      title={trade.ticker}
      subtitle={t(`trade.strategy.${trade.strategy}`)}
      exit="back"
      actions={
        <>
          <IconButton
            icon="edit"
            label={t('form.editTitle')}
            onPress={() => router.navigate(`/trade/${trade.id}/edit`)}
          />
          <IconButton icon="delete" label={t('detail.delete')} onPress={() => deleteTrade(trade)} />
        </>
      }
    >
      <Scroll>
        <ResultCard entry={entry} />
        <TradeNotices entry={entry} />
        {result.closed ? analysis : actions}
        {!result.closed && payoff}
        <Section title={t('detail.legs')}>
          <LegResults legs={trade.legs} />
          <Timeline legs={trade.legs} />
        </Section>
        <TradeHabits entry={entry} />
        <Measures entry={entry} />
        {result.closed && payoff}
        <TradeNotes trade={trade} />
        {result.closed ? actions : analysis}
        <Row wraps align="stretch">
          <Button
            grows
            look="outlined"
            label={t('detail.logAgain')}
            onPress={() => router.navigate(`/trade/new?like=${trade.id}`)}
          />
          <Button
            grows
            look="outlined"
            label={t('detail.regroup')}
            onPress={() => router.navigate(`/trade/${trade.id}/regroup`)}
          />
        </Row>
      </Scroll>
    </Screen>
  );
}
