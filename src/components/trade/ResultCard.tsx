import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { abs, type Units } from '@domain/money/decimal';
import { timeBetween } from '@domain/options/story';
import type { Entry } from '@domain/trades/entry';
import { firstLegs, netPosition, plannedRisk, rMultiple } from '@domain/trades/netPrice';
import { Card, Column, Pnl, Row, Stat, Stats, Text } from '@/components/common';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useMoney } from '@/hooks/useMoney';
import { useTradeWords } from '@/hooks/useTradeWords';
import { dotted } from '@/lib/lists';
import { formatPrice, formatR } from '@/lib/numbers';
import { useClockStore } from '@/stores/clockStore';
import { ROUND, SPACE, themedStyles, useTheme } from '@/theme';

const STATUS_TONES = { win: 'gain', loss: 'loss', breakeven: 'muted', open: 'primary' } as const;

export function ResultCard({ entry: { trade, result } }: { entry: Entry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const money = useMoney();
  const words = useTradeWords();
  const now = useClockStore((clock) => clock.now);

  const { entry, exit } = netPosition(trade);
  const { reason } = plannedRisk(trade);
  const isShares = firstLegs(trade.legs).every(({ kind }) => kind === 'stock');
  const formatAverage = (paid: Units | null) =>
    isShares && paid !== null ? formatPrice(abs(paid)) : words.netPrice(paid);
  const hasStop = reason !== 'noStop';
  const hasTwoColumns = useIsNarrow() && hasStop;
  const label = t(`detail.realized.${result.status}`);
  const status = dotted(
    t(`trade.status.${result.status}`),
    result.outcome && t(`trade.outcome.${result.outcome}`),
  );
  const tone = STATUS_TONES[result.outcome ?? 'open'];

  return (
    <Card>
      <Column accessible role="group" aria-label={`${label}: ${money.pnl(result.pnl)}, ${status}`}>
        <Row spreads wraps>
          <Text variant="overline">{label}</Text>
          <View style={[styles.badge, { borderColor: colors[tone] }]}>
            <Text variant="label" tone={tone}>
              {status}
            </Text>
          </View>
        </Row>
        <Pnl variant="display" amount={result.pnl} />
      </Column>
      <Stats>
        <Stat isHalfWidth={hasTwoColumns} label={t('detail.averageEntry')} value={formatAverage(entry)} />
        <Stat
          isHalfWidth={hasTwoColumns}
          label={t('detail.averageExit')}
          value={formatAverage(exit === null ? null : -exit)}
        />
        {hasStop && (
          <Stat
            isHalfWidth={hasTwoColumns}
            label={t('detail.rMultiple')}
            value={formatR(rMultiple(trade, result.pnl))}
          />
        )}
        <Stat
          isHalfWidth={hasTwoColumns}
          label={t('detail.held')}
          value={words.span(timeBetween(result.opened, result.closed ?? { executedAt: now.toISOString() }))}
        />
      </Stats>
      {reason && reason !== 'noStop' && <Text variant="caption">{t(`detail.noR.${reason}`)}</Text>}
    </Card>
  );
}

const useStyles = themedStyles(() => ({
  badge: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs, borderRadius: ROUND, borderWidth: 1 },
}));
