import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Answers } from '@domain/import/problems';
import type { ImportRequest, useImport } from '@/hooks/useImport';
import { AmbiguityStep } from './AmbiguityStep';
import { ColumnsStep } from './ColumnsStep';
import { DoneStep } from './DoneStep';
import { PickStep } from './PickStep';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import { RefusalStep } from './RefusalStep';

/** Renders the step that the state of `useImport` calls for. */
export function ImportSteps({ pick, preview, save, progress, resetImport }: ReturnType<typeof useImport>) {
  const { t } = useTranslation();
  // The request whose columns the user is matching again. Its match prefills the form.
  const [rematchedRequest, setRematchedRequest] = useState<ImportRequest>();

  if (pick.isError)
    return <PickStep errorMessage={t('transfer.import.refusal.readFailed')} onPick={pick.mutate} />;
  if (preview.isError)
    return <PickStep errorMessage={t('transfer.import.pick.crashed')} onPick={pick.mutate} />;
  if (preview.isIdle) return <PickStep onPick={pick.mutate} />;

  const request = preview.variables;
  const fileName = request.file.name;
  if (preview.isPending) {
    return <ProgressStep activity="reading" fileName={fileName} progress={progress} onCancel={resetImport} />;
  }
  if (save.isPending) return <ProgressStep activity="saving" fileName={fileName} progress={progress} />;
  if (save.isSuccess) return <DoneStep tradeCount={save.data} onRestart={resetImport} />;

  function submitAnswers(answers: Answers) {
    preview.mutate({ ...request, answers: { ...request.answers, ...answers } });
  }

  function clearAnswers() {
    setRematchedRequest(request);
    preview.mutate({ ...request, answers: {} });
  }

  const { outcome } = preview.data;
  if (outcome.kind === 'refusal') return <RefusalStep refusal={outcome.refusal} onPick={pick.mutate} />;
  if (outcome.kind === 'plan') {
    return (
      <PreviewStep
        request={request}
        plan={outcome.plan}
        saveError={save.variables?.plan === outcome.plan ? save.error : null}
        onChangeZone={(zone) => preview.mutate({ ...request, zone })}
        onClearAnswers={clearAnswers}
        onConfirm={() => save.mutate({ request, plan: outcome.plan })}
        onPick={pick.mutate}
      />
    );
  }
  const { question } = outcome;
  if (question.about !== 'columns') return <AmbiguityStep question={question} onAnswer={submitAnswers} />;
  const previousMatch =
    rematchedRequest?.file === request.file ? rematchedRequest.answers.columns : undefined;
  return (
    <ColumnsStep
      columns={question.columns}
      initialMatch={previousMatch ?? question.suggested}
      onSubmit={(columns) => submitAnswers({ columns })}
    />
  );
}
