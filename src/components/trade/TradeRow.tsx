import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScoreBadge } from '@/components/charts/ScoreRing';
import { Icon, ListRow, Pnl } from '@/components/common';
import { useMoney } from '@/hooks/useMoney';
import { dotted } from '@/lib/lists';
import { openTrade } from '@/lib/navigation';
import type { JournalEntry } from '@/storage/types';

export const INSTRUMENT_ICONS = { stock: 'show_chart', option: 'stacks' } as const;

const FLAGS = {
  conflict: { name: 'call_split', tone: 'caution' },
  rejected: { name: 'sync_problem', tone: 'loss' },
  pending: { name: 'cloud_upload', tone: 'muted' },
  attention: { name: 'flag', tone: 'caution' },
} as const;

interface TradeRowProps {
  entry: JournalEntry;
  /** After the strategy; the status by default. */
  detail?: string;
}

export const TradeRow = memo(function TradeRow({ entry, detail }: TradeRowProps) {
  const { t } = useTranslation();
  const money = useMoney();
  const { trade, result, score } = entry;
  const flag = flagOf(entry);
  const caption = dotted(t(`trade.strategy.${trade.strategy}`), detail ?? t(`trade.status.${result.status}`));
  const labelParts = [
    trade.ticker,
    caption,
    money.pnl(result.pnl),
    score === null ? t('trade.noScore') : t('trade.score', { score }),
  ];

  return (
    <ListRow
      icon={INSTRUMENT_ICONS[trade.instrument]}
      title={trade.ticker}
      mark={flag && <Icon {...FLAGS[flag]} size={16} />}
      caption={caption}
      value={<Pnl amount={result.pnl} />}
      end={<ScoreBadge score={score} />}
      accessibilityLabel={[...labelParts, ...(flag ? [t(`trade.flag.${flag}`)] : [])].join(', ')}
      onPress={() => openTrade(trade.id)}
    />
  );
});

function flagOf({ syncState, rejection, trade }: JournalEntry): keyof typeof FLAGS | null {
  if (rejection) return 'rejected';
  if (syncState !== 'synced') return syncState;
  return trade.needsAttention ? 'attention' : null;
}
