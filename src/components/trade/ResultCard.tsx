import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { abs, type Units } from '@domain/money/decimal';
import { timeBetween } from '@domain/options/story';
import type { Entry } from '@domain/trades/entry';
import { firstLegs, netPosition, plannedRisk, rMultiple } from '@domain/trades/netPrice';
import { Card, Column, Pnl, Row, Stat, Stats, Text } from '@/components/common';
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
  const words = useTradeWords();
  const now = useClockStore((clock) => clock.now);

  const { entry, exit } = netPosition(trade);
  const { reason } = plannedRisk(trade);
  const isShares = firstLegs(trade.legs).every(({ kind }) => kind === 'stock');
  const price = (paid: Units | null) =>
    isShares && paid !== null ? formatPrice(abs(paid)) : words.netPrice(paid);
  const tone = STATUS_TONES[result.outcome ?? 'open'];

  return (
    <Card>
      <Column>
        <Row spreads wraps>
          <Text variant="overline">{t(`detail.realized.${result.status}`)}</Text>
          <View style={[styles.badge, { borderColor: colors[tone] }]}>
            <Text variant="label" tone={tone}>
              {dotted(
                t(`trade.status.${result.status}`),
                result.outcome && t(`trade.outcome.${result.outcome}`),
              )}
            </Text>
          </View>
        </Row>
        <Pnl variant="display" amount={result.pnl} />
      </Column>
      <Stats>
        <Stat label={t('detail.averageEntry')} value={price(entry)} />
        <Stat label={t('detail.averageExit')} value={price(exit === null ? null : -exit)} />
        {reason !== 'noStop' && (
          <Stat label={t('detail.rMultiple')} value={formatR(rMultiple(trade, result.pnl))} />
        )}
        <Stat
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
