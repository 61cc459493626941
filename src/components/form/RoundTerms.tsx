import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CENT_UNITS, sum, toCents, toUnits, unitsText } from '@domain/money/decimal';
import { Chip, Chips } from '@/components/common';
import { useRecents } from '@/hooks/useRecents';
import { asTyped, formatPrice } from '@/lib/numbers';
import { countsContracts, isStored, type Round } from '@/validators/round';
import { useScope } from './FormScope';
import { InputRow, MomentInput, NumberInput } from './inputs';

interface RoundTermsProps {
  name: string;
  /** The only leg, whose price then needs no row of its own. */
  soleLegId?: string;
  /** One more tile, at the start. */
  lead?: { name: string; tile: ReactNode };
}

/** What is typed once for all the legs of an entry or an exit. */
export function RoundTerms({ name, soleLegId, lead }: RoundTermsProps) {
  const { t } = useTranslation();
  const { trade, valueAt, set } = useScope();
  const { feePerContract } = useRecents();
  const round = valueAt<Round>(name);
  const inContracts = countsContracts(round, trade.legs);
  const priceName = `${name}.fills.${soleLegId}.price`;

  const read = trade.legs.flatMap((leg) =>
    leg.executions.filter(({ id }) => id === round.fills[leg.id]?.id).map((fill) => ({ ...fill, leg })),
  );
  const legFees = sum(read.map(({ fees }) => toUnits(fees)));
  const contracts = sum(read.map(({ leg, quantity }) => (leg.kind === 'stock' ? 0n : toUnits(quantity))));
  const usualFees = toCents((feePerContract ?? 0n) * contracts) * CENT_UNITS;
  const offersFees = usualFees > 0n && round.fees === '' && legFees === 0n && !isStored(round);

  /** A total replaces what was typed leg by leg. */
  function setFees(fees: string) {
    const fills = Object.entries(round.fills).map(([legId, fill]) => [legId, { ...fill, fees: '' }]);
    set(name, { ...round, fees, fills: Object.fromEntries(fills) });
  }

  return (
    <>
      <InputRow
        names={[
          ...(lead ? [lead.name] : []),
          `${name}.quantity`,
          priceName,
          `${name}.fees`,
          `${name}.moment`,
        ]}
      >
        {lead?.tile}
        <NumberInput
          name={`${name}.quantity`}
          label={t(inContracts ? 'form.contracts' : 'form.shares')}
          placeholder={round.action === 'close' ? t('form.all') : undefined}
          selectTextOnFocus={inContracts || round.action === 'close'}
          inputMode={inContracts ? 'numeric' : 'decimal'}
          width={soleLegId ? 116 : 80}
        />
        {soleLegId && <NumberInput name={priceName} label={t(`form.price.${round.action}`)} width={116} />}
        <NumberInput
          name={`${name}.fees`}
          label={t('form.fees')}
          placeholder={formatPrice(legFees)}
          onChangeText={setFees}
          width={soleLegId ? 116 : 62}
        />
        <MomentInput
          name={`${name}.moment`}
          label={t(`form.moment.${round.action}`)}
          width={soleLegId ? 116 : 112}
        />
      </InputRow>
      {offersFees && (
        <Chips>
          <Chip
            label={t('form.usualFees', {
              total: formatPrice(usualFees),
              each: formatPrice(feePerContract ?? 0n, 2),
            })}
            onPress={() => setFees(asTyped(unitsText(usualFees)))}
          />
        </Chips>
      )}
    </>
  );
}
