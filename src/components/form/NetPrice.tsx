import { useTranslation } from 'react-i18next';
import { ChoiceRow, Column, Text, Toggle } from '@/components/common';
import { netSide } from '@/validators/readRound';
import { allowsNetPrice, type Round } from '@/validators/round';
import { useScope } from './FormScope';
import { InputRow, NumberInput } from './inputs';

const SIDES = ['credit', 'debit'] as const;

/** Prices a spread as a whole, the way that brokers confirm it. */
export function NetPrice({ name }: { name: string }) {
  const { t } = useTranslation();
  const { trade, valueAt, set } = useScope();
  const round = valueAt<Round>(name);
  if (!allowsNetPrice(round, trade.legs)) return null;

  return (
    <>
      <ChoiceRow
        role="checkbox"
        title={t('form.netOnly')}
        isChosen={round.net !== null}
        onPress={() => set(`${name}.net`, round.net ? null : { price: '', side: null })}
      />
      {round.net && (
        <>
          <InputRow names={[`${name}.net.price`]}>
            <NumberInput name={`${name}.net.price`} label={t('form.netPrice')} width={90} />
            <Column style={{ justifyContent: 'center' }}>
              <Toggle
                label={t('form.netSide')}
                options={SIDES}
                value={netSide(round, trade.legs)}
                nameOf={(side) => t(`trade.net.side.${side}`)}
                onChange={(side) => set(`${name}.net.side`, side)}
              />
            </Column>
          </InputRow>
          <Text variant="caption">{t('form.netHow')}</Text>
        </>
      )}
    </>
  );
}
