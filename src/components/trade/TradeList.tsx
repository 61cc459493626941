import { CardList, type CardListProps } from '@/components/common';
import { formatLongDay } from '@/lib/dates';
import type { JournalEntry } from '@/storage/types';
import { TradeRow } from './TradeRow';

/** Trades under the days that they count on. */
export function TradeList(props: Pick<CardListProps<JournalEntry>, 'items' | 'header' | 'empty'>) {
  return (
    <CardList
      {...props}
      keyOf={({ trade }) => trade.id}
      groupOf={({ day }) => day}
      titleOf={formatLongDay}
      render={(entry) => <TradeRow entry={entry} />}
    />
  );
}
