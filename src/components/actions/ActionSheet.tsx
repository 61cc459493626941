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

/** A form for one action on a trade. It previews the resulting P&L, and offers Undo after saving. */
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
  const commit = useCommit(() => {
    onClose();
    offerUndo(doneMessage, { save: [trade] });
  });

  async function requestClose() {
    if (!hasChanges || (await confirmDiscard())) onClose();
  }

  const submitForm = form.handleSubmit((updatedTrade) => commit.mutate({ save: [updatedTrade] }));

  return (
    <Sheet title={title} isPinned={hasChanges} onClose={requestClose}>
      <FormScope form={form}>
        {children}
        <SaveBar saving={commit} onSave={submitForm} />
      </FormScope>
    </Sheet>
  );
}
