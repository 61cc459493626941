import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trade } from '@domain/trades/schema';
import { Footer, Notice, Screen, Scroll } from '@/components/common';
import { useCommit } from '@/hooks/useCommit';
import { useDraftKeeper, useStoredDraft } from '@/hooks/useDraft';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useHasChanges, useTradeForm } from '@/hooks/useTradeForm';
import { readTrade, type TradeValues } from '@/validators/tradeValues';
import { FormScope } from './FormScope';
import { SaveBar } from './SaveBar';
import { InstrumentToggle, TradeFields } from './TradeFields';

interface TradeEditorProps {
  isNew: boolean;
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
  isNew,
  initial,
  draft,
  draftName,
  onSaved,
}: TradeEditorProps & { draft: TradeValues | null }) {
  const { t } = useTranslation();
  const form = useTradeForm(draft ?? initial, readTrade);
  const hasChanges = useHasChanges(form, initial);
  const dropDraft = useDraftKeeper(draftName, form, initial);
  const liftGuard = useLeaveGuard(hasChanges, dropDraft);
  const commit = useCommit();
  const [isRestored, setRestored] = useState(draft !== null);

  async function finish(trade: Trade) {
    await dropDraft();
    liftGuard();
    onSaved(trade);
  }

  const save = form.handleSubmit((trade) =>
    commit.mutate({ save: [trade] }, { onSuccess: () => finish(trade) }),
  );

  function startOver() {
    setRestored(false);
    form.reset(initial);
  }

  return (
    <FormScope form={form}>
      <Screen
        title={t(isNew ? 'common.logTrade' : 'form.editTitle')}
        exit="close"
        toggle={isNew && <InstrumentToggle />}
      >
        <Scroll>
          {isRestored && (
            <Notice
              icon="history"
              message={t('form.draftRestored')}
              action={{ label: t('form.startOver'), onPress: startOver }}
            />
          )}
          <TradeFields isNew={isNew} />
        </Scroll>
        <Footer>
          <SaveBar saving={{ ...commit, isPending: commit.isPending || commit.isSuccess }} onSave={save} />
        </Footer>
      </Screen>
    </FormScope>
  );
}
