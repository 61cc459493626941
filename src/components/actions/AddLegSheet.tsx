import { useTranslation } from 'react-i18next';
import { Column } from '@/components/common';
import { useScope } from '@/components/form/FormScope';
import { ExpiryInput, InputRow, NumberInput } from '@/components/form/inputs';
import { LegToggles } from '@/components/form/LegToggles';
import { RoundTerms } from '@/components/form/RoundTerms';
import { createAddedLegValues, readAddedLeg, type AddedLegValues } from '@/validators/addedLeg';
import { ActionSheet, type ActionProps } from './ActionSheet';

/** Opens one more leg in the same trade, such as a call sold against assigned shares. */
export function AddLegSheet(props: ActionProps) {
  const { t } = useTranslation();
  return (
    <ActionSheet
      {...props}
      title={t('actions.addLeg.title')}
      doneMessage={t('actions.addLeg.done')}
      start={createAddedLegValues}
      read={(values, reader) => readAddedLeg(props.trade, values, reader)}
    >
      <AddedLegFields />
    </ActionSheet>
  );
}

function AddedLegFields() {
  const { t } = useTranslation();
  const { values, set } = useScope<AddedLegValues>();
  return (
    <Column gap="sm">
      <LegToggles leg={values} onChange={set} />
      {values.kind !== 'stock' && (
        <InputRow names={['strike', 'expiry']}>
          <NumberInput name="strike" label={t('form.strike')} width={116} />
          <ExpiryInput name="expiry" label={t('form.expiry')} width={116} />
        </InputRow>
      )}
      <RoundTerms name="entry" soleLegId={values.id} />
    </Column>
  );
}
