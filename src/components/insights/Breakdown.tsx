import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { breakdownBy, type Dimension } from '@domain/insights/breakdowns';
import type { DayRange } from '@domain/time/periods';
import type { Entry } from '@domain/trades/entry';
import type { Strategy } from '@domain/trades/schema';
import { PnlBars } from '@/components/charts/PnlBars';
import { Card, ListRow, Pnl, ShortList, Text } from '@/components/common';
import { useJournal } from '@/hooks/useJournal';
import { useTradeWords } from '@/hooks/useTradeWords';
import { openGroup } from '@/lib/navigation';
import { useGroupName } from './useGroupName';

interface BreakdownProps {
  dimension: Dimension;
  range: DayRange;
  entries: readonly Entry[];
}

export function Breakdown({ dimension, range, entries }: BreakdownProps) {
  const { t } = useTranslation();
  const words = useTradeWords();
  const groupName = useGroupName();
  const zone = useJournal((snapshot) => snapshot.zone);
  const groups = useMemo(() => breakdownBy(dimension, entries, zone), [dimension, entries, zone]);
  const getStrategyCode = (key: string) => t(`insights.strategyCode.${key as Strategy}`);

  return (
    <Card isList>
      {dimension === 'strategy' && (
        <PnlBars
          bars={groups.map(({ key, overview }) => ({
            name: groupName(dimension, key),
            code: getStrategyCode(key),
            amount: overview.netPnl,
          }))}
        />
      )}
      <ShortList
        key={dimension}
        items={groups}
        limit={12}
        render={({ key, overview }) => (
          <ListRow
            key={key}
            title={groupName(dimension, key)}
            mark={
              dimension === 'strategy' && (
                <Text variant="tiny" tone="muted" style={{ flexShrink: 0 }}>
                  {getStrategyCode(key)}
                </Text>
              )
            }
            caption={words.record(overview)}
            value={<Pnl amount={overview.netPnl} />}
            onPress={() => openGroup(range, dimension, key)}
          />
        )}
      />
    </Card>
  );
}
