import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toEntry } from '@domain/trades/entry';
import type { Trade } from '@domain/trades/schema';
import { Icon, ListRow, Pnl, Sheet } from '@/components/common';
import { LegResults } from '@/components/trade/LegResults';
import { Timeline } from '@/components/trade/Timeline';
import { INSTRUMENT_ICONS } from '@/components/trade/TradeRow';
import { useJournal } from '@/hooks/useJournal';
import { formatDay } from '@/lib/dates';
import { dotted } from '@/lib/lists';

/** A trade that may not be saved yet. Pressing it shows its legs and executions in a sheet. */
export function PlannedTradeRow({ trade }: { trade: Trade }) {
  const { t } = useTranslation();
  const zone = useJournal((snapshot) => snapshot.zone);
  const [isSheetOpen, setSheetOpen] = useState(false);
  const { result, day } = toEntry(trade, zone);
  const strategy = t(`trade.strategy.${trade.strategy}`);

  return (
    <>
      <ListRow
        hasLongCaption
        icon={INSTRUMENT_ICONS[trade.instrument]}
        title={trade.ticker}
        mark={trade.needsAttention && <Icon name="flag" tone="caution" size={16} />}
        caption={dotted(
          strategy,
          !result.closed && t('trade.status.open'),
          formatDay(day),
          trade.needsAttention && t('trade.flag.attention'),
        )}
        value={<Pnl amount={result.pnl} />}
        onPress={() => setSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={dotted(trade.ticker, strategy)} onClose={() => setSheetOpen(false)}>
          <LegResults legs={trade.legs} />
          <Timeline legs={trade.legs} />
        </Sheet>
      )}
    </>
  );
}
