import { useTranslation } from 'react-i18next';
import { unitsText } from '@domain/money/decimal';
import { openLegs, runLeg } from '@domain/trades/leg';
import type { Leg } from '@domain/trades/schema';
import { Text, Toggle } from '@/components/common';
import { useScope } from '@/components/form/FormScope';
import { RoundFields } from '@/components/form/RoundFields';
import { useTradeWords } from '@/hooks/useTradeWords';
import { dotted } from '@/lib/lists';
import { asTyped } from '@/lib/numbers';
import { readRound } from '@/validators/readRound';
import { newRound, type Round } from '@/validators/round';
import { ActionSheet, type ActionProps } from './ActionSheet';

const ACTIONS = ['open', 'close'] as const;

/** Scales in or out. It starts as a close of all that is open, or as an entry that can be turned into an exit. */
export function ExecutionSheet({ action, ...sheet }: ActionProps & Pick<Round, 'action'>) {
  const { t } = useTranslation();
  const words = useTradeWords();
  const { trade } = sheet;
  const open = openLegs(trade.legs);
  const legs = open.length > 0 ? open : trade.legs;
  const [sole] = legs.length === 1 ? legs : [];

  return (
    <ActionSheet
      {...sheet}
      title={t(`actions.${action}.title`)}
      doneMessage={t(`actions.${action}.done`)}
      start={() => ({ round: createInitialRound(action, legs) })}
      read={({ round }, reader) => ({ ...trade, legs: readRound(trade.legs, round, 'round', reader) })}
    >
      {action === 'open' && <ActionToggle />}
      {sole && <Text tone="muted">{dotted(words.position(sole), words.stillOpen(sole))}</Text>}
      <RoundFields name="round" legs={legs} captionOf={words.stillOpen} />
    </ActionSheet>
  );
}

function ActionToggle() {
  const { t } = useTranslation();
  const { values, set } = useScope<{ round: Round }>();
  return (
    <Toggle
      label={t('actions.direction')}
      options={ACTIONS}
      value={values.round.action}
      nameOf={(action) => t(`form.round.${action}`, { count: 1 })}
      onChange={(action) => set('round.action', action)}
    />
  );
}

/** A position that was entered by its net price is offered the net price field again. */
function createInitialRound(action: Round['action'], legs: readonly Leg[]): Round {
  const round = newRound(action, legs, action === 'close' ? getCommonOpenQuantity(legs) : '');
  const hasNetPrice = legs.every((leg) => leg.executions.some((execution) => execution.priceAllocated));
  return hasNetPrice ? { ...round, net: { price: '', side: null } } : round;
}

/** Returns '', which the form reads as "all", when the open quantities of `legs` differ. */
function getCommonOpenQuantity(legs: readonly Leg[]): string {
  const [held = 0n, ...others] = new Set(legs.map((leg) => runLeg(leg).held));
  const isOneUnit = new Set(legs.map(({ multiplier }) => multiplier)).size === 1;
  return isOneUnit && others.length === 0 ? asTyped(unitsText(held)) : '';
}
