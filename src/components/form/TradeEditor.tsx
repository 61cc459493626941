import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trade } from '@domain/trades/schema';
import { Footer, IconButton, Notice, Screen, Scroll } from '@/components/common';
import { useCommit } from '@/hooks/useCommit';
import { useDeleteTrade } from '@/hooks/useDeleteTrade';
import { useDraftKeeper, useStoredDraft } from '@/hooks/useDraft';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useHasChanges, useTradeForm } from '@/hooks/useTradeForm';
import { returnToTabs } from '@/lib/navigation';
import { readTrade, type TradeValues } from '@/validators/tradeValues';
import { FormScope } from './FormScope';
import { SaveBar } from './SaveBar';
import { InstrumentToggle, TradeFields } from './TradeFields';

interface TradeEditorProps {
  /** The stored trade that is being edited. Absent for a new one. */
  original?: Trade;
  initial: TradeValues;
  /** Where what is typed is kept, should the app be killed. */
  draftName: string;
  onSaved(trade: Trade): void;
}

export function TradeEditor(props: TradeEditorProps) {
  const draft = useStoredDraft(props.draftName);
  return draft === undefined ? <Screen /> : <Editor {...props} draft={draft} />;
}

function Editor({
  original,
  initial,
  draft,
  draftName,
  onSaved,
}: TradeEditorProps & { draft: TradeValues | null }) {
  const { t } = useTranslation();
  const isNew = !original;
  const form = useTradeForm(draft ?? initial, readTrade);
  const hasChanges = useHasChanges(form, initial);
  const deleteDraft = useDraftKeeper(draftName, form, initial);
  const disableLeaveGuard = useLeaveGuard(hasChanges, deleteDraft);
  const commit = useCommit();
  const [isRestored, setRestored] = useState(draft !== null);

  async function closeForm(navigate: () => void) {
    await deleteDraft();
    disableLeaveGuard();
    navigate();
  }

  const deleteTrade = useDeleteTrade(() => closeForm(returnToTabs));
  const submitForm = form.handleSubmit((trade) =>
    commit.mutate({ save: [trade] }, { onSuccess: () => closeForm(() => onSaved(trade)) }),
  );

  function resetForm() {
    setRestored(false);
    form.reset(initial);
  }

  return (
    <FormScope form={form}>
      <Screen
        title={t(isNew ? 'common.logTrade' : 'form.editTitle')}
        exit="close"
        toggle={isNew && <InstrumentToggle />}
        actions={
          original && (
            <IconButton icon="delete" label={t('detail.delete')} onPress={() => deleteTrade(original)} />
          )
        }
      >
        <Scroll>
          {isRestored && (
            <Notice
              icon="history"
              message={t('form.draftRestored')}
              action={{ label: t('form.startOver'), onPress: resetForm }}
            />
          )}
          <TradeFields isNew={isNew} />
        </Scroll>
        <Footer>
          <SaveBar
            saving={{ ...commit, isPending: commit.isPending || commit.isSuccess }}
            onSave={submitForm}
          />
        </Footer>
      </Screen>
    </FormScope>
  );
}
