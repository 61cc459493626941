import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { storyOf, type Step, type StoryFill } from '@domain/options/story';
import type { Leg } from '@domain/trades/schema';
import { Card, Column, Row, ShortList, Text } from '@/components/common';
import { useMoney } from '@/hooks/useMoney';
import { useTradeWords } from '@/hooks/useTradeWords';
import { formatDay, formatMoment } from '@/lib/dates';
import { dotted } from '@/lib/lists';
import { ROUND, SPACE, themedStyles } from '@/theme';

/** The trade's story, step by step, with the cash that each step moved before fees. */
export function Timeline({ legs }: { legs: readonly Leg[] }) {
  const steps = storyOf(legs);
  return (
    <Card>
      <ShortList
        items={steps}
        limit={20}
        render={(step, index) => <TimelineStep key={index} step={step} isLast={index === steps.length - 1} />}
      />
    </Card>
  );
}

function TimelineStep({
  step: { kind, moment, fills, cash, runningCash },
  isLast,
}: {
  step: Step;
  isLast: boolean;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const money = useMoney();
  return (
    <Row gap="md" align="stretch">
      <View style={styles.rail}>
        <View style={styles.dot} />
        {!isLast && <View style={styles.line} />}
      </View>
      <Column fills>
        <Row spreads wraps>
          <Text variant="strong">{t(`detail.step.${kind}`)}</Text>
          <Text variant="amount">{money.pnl(cash)}</Text>
        </Row>
        <Text variant="caption">
          {dotted(
            formatMoment(moment),
            t(`trade.net.running.${runningCash < 0n ? 'debit' : 'credit'}`, {
              amount: money.cash(runningCash),
            }),
          )}
        </Text>
        <ShortList
          items={fills}
          limit={8}
          render={(fill) => <FillLine key={fill.execution.id} {...fill} />}
        />
      </Column>
    </Row>
  );
}

function FillLine({ leg, execution }: StoryFill) {
  const words = useTradeWords();
  return (
    <Text variant="caption" tone="text">
      {dotted(words.fill(leg, execution), execution.event === 'roll' && leg.expiry && formatDay(leg.expiry))}
    </Text>
  );
}

const DOT = 10;

const useStyles = themedStyles(({ colors }) => ({
  rail: { alignItems: 'center', width: DOT, paddingTop: 5 },
  dot: { width: DOT, height: DOT, borderRadius: ROUND, backgroundColor: colors.primary },
  line: { flex: 1, width: 2, marginTop: SPACE.xs, marginBottom: -SPACE.md, backgroundColor: colors.outline },
}));
