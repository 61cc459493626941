import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { openLegs } from '@domain/trades/leg';
import { Button, Card, Column, Icon, IconButton, ListRow, Row, ShortList, Text } from '@/components/common';
import { formatDay, formatMoment } from '@/lib/dates';
import { dotted } from '@/lib/lists';
import { withNewRound } from '@/validators/layout';
import { isBlank, isStored, type Round } from '@/validators/round';
import type { TradeValues } from '@/validators/tradeValues';
import { useScope } from './FormScope';
import { RoundFields } from './RoundFields';

/** With more saved rounds than this, each starts folded. */
const UNFOLDED = 3;

/** Every entry and exit after the first entry. */
export function LaterRounds() {
  const { values, hasErrorUnder } = useScope<TradeValues>();
  const later = values.rounds.map((round, index) => ({ round, index })).slice(1);
  const saved = later.filter(({ round }) => isStored(round));
  const lastFaulty = saved.findLastIndex(({ index }) => hasErrorUnder(`rounds.${index}`));
  const card = ({ round, index }: (typeof later)[number]) => (
    <RoundCard
      key={round.key}
      round={round}
      index={index}
      startsFolded={saved.length > UNFOLDED && isStored(round)}
    />
  );
  if (later.length === 0 && values.instrument === 'option') return null;

  return (
    <>
      <ShortList items={saved} limit={Math.max(20, lastFaulty + 1)} render={card} />
      {later.filter(({ round }) => !isStored(round)).map(card)}
      <Row spreads wraps>
        <AddRound action="open" />
        <AddRound action="close" />
      </Row>
    </>
  );
}

export function AddRound({ action }: Pick<Round, 'action'>) {
  const { t } = useTranslation();
  const { values, trade, replace } = useScope<TradeValues>();
  const open = openLegs(trade.legs);
  return (
    <Button
      look="plain"
      icon="add"
      label={t(`form.add.${action}`)}
      onPress={() => replace(withNewRound(values, action, open.length > 0 ? open : trade.legs))}
    />
  );
}

function RoundCard({ round, index, startsFolded }: { round: Round; index: number; startsFolded: boolean }) {
  const { t } = useTranslation();
  const { values, trade, replace, hasErrorUnder } = useScope<TradeValues>();
  const [isFolded, setFolded] = useState(startsFolded);
  const name = `rounds.${index}`;
  if (isFolded && hasErrorUnder(name)) setFolded(false);

  const count = values.rounds.slice(0, index + 1).filter(({ action }) => action === round.action).length;
  const title = dotted(
    t(`form.round.${round.action}`, { count }),
    round.event && t(`form.event.${round.event}`),
  );
  const hasOwnExpiries = values.legs.some(({ expiry }) => expiry);

  if (isFolded) {
    const prices =
      round.net?.price ??
      Object.values(round.fills)
        .map(({ price }) => price)
        .join(' / ');
    return (
      <Card isList>
        <ListRow
          title={title}
          caption={dotted(`${round.quantity} @ ${prices}`, round.moment && formatMoment(round.moment))}
          end={<Icon name="expand_more" />}
          onPress={() => setFolded(false)}
        />
      </Card>
    );
  }
  return (
    <Card role="group" aria-label={title}>
      <Row spreads style={{ margin: -12, marginLeft: 0 }}>
        <Text variant="strong">{title}</Text>
        <Column fills>
          {isBlank(round) && round.action === 'close' && (
            <Text variant="caption">{t('form.stillOpenHint')}</Text>
          )}
        </Column>
        <IconButton
          icon="close"
          label={t('common.remove', { name: title })}
          onPress={() => replace({ ...values, rounds: values.rounds.filter(({ key }) => key !== round.key) })}
        />
      </Row>
      <RoundFields
        name={name}
        legs={trade.legs}
        captionOf={({ expiry }) => (hasOwnExpiries && expiry ? formatDay(expiry) : '')}
      />
    </Card>
  );
}
