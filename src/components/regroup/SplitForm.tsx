import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { unitsText } from '@domain/money/decimal';
import { runLeg } from '@domain/trades/leg';
import { splitTrade } from '@domain/trades/regroup';
import { evaluateTrade } from '@domain/trades/result';
import type { Leg, Trade } from '@domain/trades/schema';
import { Card, ChoiceRow, Placeholder, Scroll, Section } from '@/components/common';
import { useTradeWords } from '@/hooks/useTradeWords';
import { formatDay, formatMoment } from '@/lib/dates';
import { dotted, toggled } from '@/lib/lists';
import { RegroupFooter } from './RegroupFooter';

export function SplitForm({ trade }: { trade: Trade }) {
  const { t } = useTranslation();
  const words = useTradeWords();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  if (trade.legs.length === 1) {
    return (
      <Placeholder
        icon="call_split"
        title={t('transfer.regroup.oneLeg')}
        message={t('transfer.regroup.oneLegBody')}
      />
    );
  }

  function describeDates(leg: Leg): string {
    return dotted(
      t('transfer.regroup.opened', { date: formatMoment(evaluateTrade({ legs: [leg] }).opened) }),
      leg.expiry && t('transfer.regroup.expiry', { date: formatDay(leg.expiry) }),
    );
  }

  return (
    <>
      <Scroll>
        <Section title={t(`trade.strategy.${trade.strategy}`)} note={t('transfer.regroup.splitBody')}>
          <Card>
            {trade.legs.map((leg) => (
              <ChoiceRow
                key={leg.id}
                role="checkbox"
                title={words.order(leg, unitsText(runLeg(leg).peak))}
                caption={describeDates(leg)}
                isChosen={selectedIds.includes(leg.id)}
                onPress={() => setSelectedIds(toggled(selectedIds, leg.id))}
              />
            ))}
          </Card>
        </Section>
      </Scroll>
      <RegroupFooter
        mode="split"
        selectedCount={trade.legs.filter(({ id }) => selectedIds.includes(id)).length}
        originals={[trade]}
        regrouping={splitTrade(trade, selectedIds, randomUUID)}
      />
    </>
  );
}
