import { useTranslation } from 'react-i18next';
import { Button, ChoiceRow } from '@/components/common';
import { withoutLeg } from '@/validators/layout';
import { toggleFill } from '@/validators/roundFills';
import type { TradeValues } from '@/validators/tradeValues';
import { FillInputs } from './FillInputs';
import { useScope } from './FormScope';
import { ExpiryInput } from './inputs';
import { LegToggles } from './LegToggles';

/** Everything that one leg can have of its own. */
export function LegOptions({ legId }: { legId: string }) {
  const { t } = useTranslation();
  const { values, set, replace } = useScope<TradeValues>();
  const leg = values.legs.find(({ id }) => id === legId);
  const [entry] = values.rounds;
  if (!leg || !entry) return null;
  const name = `legs.${values.legs.indexOf(leg)}`;
  const isInEntry = legId in entry.fills;

  return (
    <>
      <LegToggles leg={leg} onChange={(property, value) => set(`${name}.${property}`, value)} />
      {leg.kind !== 'stock' && (
        <ExpiryInput name={`${name}.expiry`} label={t('form.expiry')} otherwise={t('form.asOthers')} />
      )}
      {isInEntry && <FillInputs name="rounds.0" leg={leg} />}
      {values.legs.length > 1 && (
        <>
          <ChoiceRow
            role="checkbox"
            title={t('form.openedLater')}
            caption={t('form.openedLaterHow')}
            isChosen={!isInEntry}
            onPress={() => set('rounds.0', toggleFill(entry, leg, values.legs))}
          />
          <Button
            look="danger"
            label={t('form.removeLeg')}
            onPress={() => replace(withoutLeg(values, legId))}
          />
        </>
      )}
    </>
  );
}
