import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Trade } from '@domain/trades/schema';
import { Sheet } from '@/components/common';
import { FormScope } from '@/components/form/FormScope';
import { SaveBar } from '@/components/form/SaveBar';
import { useCommit, useOfferUndo } from '@/hooks/useCommit';
import { useConfirmDiscard } from '@/hooks/useLeaveGuard';
import { useHasChanges, useTradeForm } from '@/hooks/useTradeForm';
import type { ReadForm } from '@/validators/reader';

export interface ActionProps {
  /** The trade as it was when the sheet opened. */
  trade: Trade;
  onClose(): void;
}

interface ActionSheetProps<Values> extends ActionProps {
  title: string;
  doneMessage: string;
  start(): Values;
  read: ReadForm<Values>;
  children: ReactNode;
}

/** One event in a trade's life: it shows the resulting P&L before it is saved, and can be undone right after. */
export function ActionSheet<Values extends FieldValues>({
  trade,
  title,
  doneMessage,
  start,
  read,
  onClose,
  children,
}: ActionSheetProps<Values>) {
  const [initial] = useState(start);
  const form = useTradeForm(initial, read);
  const hasChanges = useHasChanges(form, initial);
  const confirmDiscard = useConfirmDiscard();
  const offerUndo = useOfferUndo();
  const commit = useCommit();

  async function leave() {
    if (!hasChanges || (await confirmDiscard())) onClose();
  }

  function finish() {
    onClose();
    offerUndo(doneMessage, { save: [trade] });
  }

  const save = form.handleSubmit((changed) => commit.mutate({ save: [changed] }, { onSuccess: finish }));

  return (
    <Sheet title={title} isPinned={hasChanges} onClose={leave}>
      <FormScope form={form}>
        {children}
        <SaveBar saving={commit} onSave={save} />
      </FormScope>
    </Sheet>
  );
}
