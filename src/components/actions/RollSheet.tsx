import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import type { Leg } from '@domain/trades/schema';
import { Column, Text } from '@/components/common';
import { Errors, useScope } from '@/components/form/FormScope';
import { ExpiryInput, InputRow, NumberInput } from '@/components/form/inputs';
import { GridHeading, GridRow, PriceCell } from '@/components/form/LegGrid';
import { NetPrice } from '@/components/form/NetPrice';
import { RoundFields } from '@/components/form/RoundFields';
import { useTradeWords } from '@/hooks/useTradeWords';
import { dotted } from '@/lib/lists';
import { openOptions, readRoll, startRoll, type RollValues } from '@/validators/actions';
import { ActionSheet, type ActionProps } from './ActionSheet';

export function RollSheet(sheet: ActionProps) {
  const { t } = useTranslation();
  const words = useTradeWords();
  const { trade } = sheet;
  const legs = openOptions(trade);
  const [sole] = legs.length === 1 ? legs : [];
  return (
    <ActionSheet
      {...sheet}
      title={t('actions.roll.title')}
      doneMessage={t('actions.roll.done')}
      start={() => startRoll(trade)}
      read={(values, reader) => readRoll(trade, values, reader)}
    >
      <Column gap="sm" role="group" aria-label={t('actions.roll.out')}>
        <Text variant="overline">
          {dotted(t('actions.roll.out'), sole && words.position(sole), sole && words.stillOpen(sole))}
        </Text>
        <RoundFields name="exit" legs={legs} captionOf={words.stillOpen} />
      </Column>
      <NewLegs legs={legs} />
    </ActionSheet>
  );
}

function NewLegs({ legs }: { legs: readonly Leg[] }) {
  const { t } = useTranslation();
  const words = useTradeWords();
  const { exit, successors } = useScope<RollValues>().values;
  return (
    <Column gap="sm" role="group" aria-label={t('actions.roll.into')}>
      <Text variant="overline">{t('actions.roll.into')}</Text>
      <InputRow names={['expiry', 'entry.fees']}>
        <ExpiryInput name="expiry" label={t('actions.roll.expiry')} width={116} />
        <NumberInput name="entry.fees" label={t('form.fees')} width={116} />
      </InputRow>
      <GridHeading hasStrike />
      {legs.map((leg) => {
        const next = successors[leg.id];
        if (!next || !(leg.id in exit.fills)) return null;
        const strike = `successors.${leg.id}.strike`;
        const old = words.position(leg);
        return (
          <Fragment key={leg.id}>
            <GridRow
              leg={<Text variant="strong">{words.position({ ...leg, strike: null })}</Text>}
              strike={
                <NumberInput
                  hidesLabel
                  selectTextOnFocus
                  name={strike}
                  label={t('actions.roll.strike', { old })}
                />
              }
              price={<PriceCell name="entry" legId={next.id} label={t('actions.roll.price', { old })} />}
            />
            <Errors names={[strike, `entry.fills.${next.id}.price`]} />
          </Fragment>
        );
      })}
      <NetPrice name="entry" />
    </Column>
  );
}
