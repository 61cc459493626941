import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toUnits } from '@domain/money/decimal';
import { Row, Text } from '@/components/common';
import { formatMoment } from '@/lib/dates';
import { dotted } from '@/lib/lists';
import { DASH, formatPrice } from '@/lib/numbers';
import { SPACE, TOUCH_SIZE } from '@/theme';
import { allowsNetPrice, type Round } from '@/validators/round';
import { Errors, useScope } from './FormScope';
import { NumberInput } from './inputs';

interface GridRowProps {
  leg: ReactNode;
  strike?: ReactNode;
  price: ReactNode;
  /** Null keeps the column empty. */
  more?: ReactNode;
}

interface FillProps {
  /** The round's name in the form. */
  name: string;
  legId: string;
}

export function GridRow({ leg, strike, price, more }: GridRowProps) {
  return (
    <Row>
      <View style={strike ? styles.leg : styles.wideLeg}>{leg}</View>
      {strike && <View style={styles.cell}>{strike}</View>}
      <View style={styles.cell}>{price}</View>
      {more !== undefined && <View style={styles.more}>{more}</View>}
    </Row>
  );
}

export function GridHeading({ hasStrike, hasMore }: { hasStrike?: boolean; hasMore?: boolean }) {
  const { t } = useTranslation();
  return (
    <GridRow
      leg={<Text variant="caption">{t('form.legs')}</Text>}
      strike={hasStrike && <Text variant="caption">{t('form.strike')}</Text>}
      price={<Text variant="caption">{t('form.priceColumn')}</Text>}
      more={hasMore ? null : undefined}
    />
  );
}

/** A leg's price in a round: typed, or its part of the net price. */
export function PriceCell({ name, legId, label }: FillProps & { label: string }) {
  const { trade, valueAt } = useScope();
  const round = valueAt<Round>(name);
  const fill = round.fills[legId];
  if (fill && !(round.net && allowsNetPrice(round, trade.legs))) {
    return <NumberInput hidesLabel name={`${name}.fills.${legId}.price`} label={label} />;
  }
  const price = trade.legs
    .find(({ id }) => id === legId)
    ?.executions.find(({ id }) => id === fill?.id)?.price;
  return <QuietCell text={price === undefined ? DASH : formatPrice(toUnits(price))} />;
}

export function QuietCell({ text }: { text: string }) {
  return (
    <Text tone="muted" style={styles.quiet}>
      {text}
    </Text>
  );
}

/** What a leg has of its own in a round, and what is wrong with it. */
export function FillNotes({ name, legId }: FillProps) {
  const { t } = useTranslation();
  const fill = useScope().valueAt<Round>(name).fills[legId];
  if (!fill) return null;
  const { quantity, fees, moment } = fill;
  const own = dotted(
    quantity && t('form.ownQuantity', { quantity }),
    fees && t('form.ownFees', { fees }),
    moment && formatMoment(moment),
  );
  return (
    <>
      {own !== '' && <Text variant="caption">{own}</Text>}
      <Errors
        names={['price', 'quantity', 'fees', 'moment'].map((field) => `${name}.fills.${legId}.${field}`)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  leg: { flex: 1.15 },
  wideLeg: { flex: 2.1 },
  cell: { flex: 1 },
  more: { width: TOUCH_SIZE, marginLeft: -SPACE.sm, marginRight: -SPACE.md },
  quiet: { paddingHorizontal: SPACE.md },
});
