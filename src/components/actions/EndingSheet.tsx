import { useTranslation } from 'react-i18next';
import type { Ending } from '@domain/options/endings';
import type { Trade } from '@domain/trades/schema';
import { ChoiceRow, Column, Notice, Text } from '@/components/common';
import { useScope } from '@/components/form/FormScope';
import { InputRow, MomentInput, NumberInput } from '@/components/form/inputs';
import { useTradeWords } from '@/hooks/useTradeWords';
import { toggled } from '@/lib/lists';
import { openOptions, readEnding, startEnding, type EndingValues } from '@/validators/actions';
import { ActionSheet, type ActionProps } from './ActionSheet';

/** Expired, assigned or exercised, or cash settled. */
export function EndingSheet({ kind, ...sheet }: ActionProps & Pick<Ending, 'kind'>) {
  const { t } = useTranslation();
  const { trade } = sheet;
  return (
    <ActionSheet
      {...sheet}
      title={t(`actions.${kind}.title`)}
      doneMessage={t(`actions.${kind}.done`)}
      start={() => startEnding(trade, kind)}
      read={(values, reader) => readEnding(trade, kind, values, reader)}
    >
      <Text tone="muted">{t(`actions.${kind}.how`)}</Text>
      <EndingFields before={trade} kind={kind} />
    </ActionSheet>
  );
}

function EndingFields({ before, kind }: { before: Trade } & Pick<Ending, 'kind'>) {
  const { t } = useTranslation();
  const words = useTradeWords();
  const { values, trade, set } = useScope<EndingValues>();
  const delivered = trade.legs.flatMap((leg, index) =>
    leg.kind !== 'stock'
      ? []
      : leg.executions
          .slice(before.legs[index]?.executions.length ?? 0)
          .map((execution) => words.fill(leg, execution)),
  );

  return (
    <>
      <Column>
        {openOptions(before).map((leg) => (
          <ChoiceRow
            key={leg.id}
            role="checkbox"
            title={words.position(leg)}
            caption={words.stillOpen(leg)}
            isChosen={values.legIds.includes(leg.id)}
            onPress={() => set('legIds', toggled(values.legIds, leg.id))}
          />
        ))}
      </Column>
      {kind !== 'expiry' && (
        <InputRow names={['price', 'contracts', 'fees']}>
          {kind === 'settlement' ? (
            <NumberInput name="price" label={t('actions.settlement.price')} width={140} />
          ) : (
            <NumberInput
              name="contracts"
              label={t('form.contracts')}
              placeholder={t('form.all')}
              inputMode="numeric"
              width={80}
            />
          )}
          <NumberInput name="fees" label={t('form.fees')} width={62} />
          {kind === 'delivery' && (
            <MomentInput
              name="moment"
              label={t('common.time')}
              otherwise={t('actions.delivery.atExpiry')}
              width={112}
            />
          )}
        </InputRow>
      )}
      {kind === 'delivery' && (
        <ChoiceRow
          role="checkbox"
          title={t('actions.delivery.leaveOut')}
          caption={t('actions.delivery.leaveOutHow')}
          isChosen={values.leavesOutShares}
          onPress={() => set('leavesOutShares', !values.leavesOutShares)}
        />
      )}
      {delivered.length > 0 && <Notice icon="swap_horiz" message={delivered.join('\n')} />}
    </>
  );
}
