import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entry } from '@domain/trades/entry';
import { mergeTrades } from '@domain/trades/regroup';
import { Card, ChoiceRow, ListRow, Placeholder, Scroll, Section, ShortList } from '@/components/common';
import { useEntries } from '@/hooks/useJournal';
import { useMoney } from '@/hooks/useMoney';
import { useTradeWords } from '@/hooks/useTradeWords';
import { formatMoment } from '@/lib/dates';
import { dotted, toggled } from '@/lib/lists';
import { RegroupFooter } from './RegroupFooter';

const INITIAL_CANDIDATE_COUNT = 20;
const MAX_LISTED_LEGS = 4;

export function MergeForm({ target }: { target: Entry }) {
  const { t } = useTranslation();
  const money = useMoney();
  const words = useTradeWords();
  const entries = useEntries();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const candidates = useMemo(() => findCandidates(entries, target), [entries, target]);
  const selectedTrades = candidates.map(({ trade }) => trade).filter(({ id }) => selectedIds.includes(id));
  const { ticker } = target.trade;

  if (candidates.length === 0) {
    return (
      <Placeholder
        icon="call_merge"
        title={t('transfer.regroup.noOthers', { ticker })}
        message={t('transfer.regroup.noOthersBody')}
      />
    );
  }

  function describeEntry({ trade, result }: Entry) {
    const positions = trade.legs.slice(0, MAX_LISTED_LEGS).map(words.position).join(', ');
    const timing = dotted(formatMoment(result.opened), t(`trade.status.${result.status}`));
    return {
      title: dotted(t(`trade.strategy.${trade.strategy}`), money.pnl(result.pnl)),
      caption: `${positions}${trade.legs.length > MAX_LISTED_LEGS ? '…' : ''}\n${timing}`,
    };
  }

  return (
    <>
      <Scroll>
        <Card isList>
          <ListRow icon="call_merge" {...describeEntry(target)} />
        </Card>
        <Section title={t('transfer.regroup.mergeTitle')} note={t('transfer.regroup.mergeBody', { ticker })}>
          <Card>
            <ShortList
              items={candidates}
              limit={INITIAL_CANDIDATE_COUNT}
              render={(entry) => (
                <ChoiceRow
                  key={entry.trade.id}
                  role="checkbox"
                  {...describeEntry(entry)}
                  isChosen={selectedIds.includes(entry.trade.id)}
                  onPress={() => setSelectedIds(toggled(selectedIds, entry.trade.id))}
                />
              )}
            />
          </Card>
        </Section>
      </Scroll>
      <RegroupFooter
        mode="merge"
        selectedCount={selectedTrades.length}
        originals={[target.trade, ...selectedTrades]}
        regrouping={mergeTrades(target.trade, selectedTrades, randomUUID)}
      />
    </>
  );
}

/** Returns the other trades on the ticker of `target`, sorted by how close to it they were opened. */
function findCandidates(entries: readonly Entry[], target: Entry): Entry[] {
  const targetOpenedMs = Date.parse(target.result.opened.executedAt);
  return entries
    .filter(({ trade }) => trade.ticker === target.trade.ticker && trade.id !== target.trade.id)
    .map((entry) => ({
      entry,
      distanceMs: Math.abs(Date.parse(entry.result.opened.executedAt) - targetOpenedMs),
    }))
    .sort((a, b) => a.distanceMs - b.distanceMs)
    .map(({ entry }) => entry);
}
