import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Leg } from '@domain/trades/schema';
import { Button, IconButton, Sheet } from '@/components/common';
import { FormScope, useScope } from './FormScope';
import { InputRow, MomentInput, NumberInput } from './inputs';

/** A leg's own quantity, fees and time in a round. */
export function FillInputs({ name, leg }: { name: string; leg: Pick<Leg, 'id' | 'kind'> }) {
  const { t } = useTranslation();
  const fill = `${name}.fills.${leg.id}`;
  return (
    <InputRow names={[`${fill}.quantity`, `${fill}.fees`, `${fill}.moment`]}>
      <NumberInput
        name={`${fill}.quantity`}
        label={t(leg.kind === 'stock' ? 'form.shares' : 'form.contracts')}
        placeholder={t('form.asOthers')}
        width={116}
      />
      <NumberInput
        name={`${fill}.fees`}
        label={t('form.fees')}
        placeholder={t('form.shareOfTotal')}
        width={116}
      />
      <MomentInput
        name={`${fill}.moment`}
        label={t('common.time')}
        otherwise={t('form.asOthers')}
        width={200}
      />
    </InputRow>
  );
}

/** The button at the end of a leg's row, and the sheet that it opens. */
export function LegMenu({ title, children }: { title: string; children: ReactNode }) {
  const { t } = useTranslation();
  const { form } = useScope();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <IconButton icon="more_vert" label={t('form.moreFor', { leg: title })} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={close}>
          <FormScope form={form}>{children}</FormScope>
          <Button label={t('common.done')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
