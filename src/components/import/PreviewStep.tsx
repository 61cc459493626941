import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportPlan } from '@domain/import/plan';
import { Button, CardList, Column, Footer, Notice, Text, Toggle } from '@/components/common';
import { useErrorText } from '@/hooks/useErrorText';
import { PlannedTradeRow } from './PlannedTradeRow';
import { getSkippedItems, getTradeItems, type PreviewItem } from './previewItems';
import { PreviewSummary, type PreviewSummaryProps } from './PreviewSummary';
import { SkipExplanation, SkippedLine } from './SkippedLine';

interface PreviewStepProps extends PreviewSummaryProps {
  saveError: unknown;
  onConfirm(): void;
  onPick(): void;
}

const LISTS = ['trades', 'skipped'] as const;

export function PreviewStep({ saveError, onConfirm, onPick, ...summaryProps }: PreviewStepProps) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { plan } = summaryProps;
  const changeCount = plan.added.length + plan.extended.length;
  const counts = { trades: changeCount + plan.present.length, skipped: plan.skipped.length };
  const [list, setList] = useState<(typeof LISTS)[number]>(counts.trades > 0 ? 'trades' : 'skipped');
  const items = useMemo(
    () => (list === 'trades' ? getTradeItems(t, plan) : getSkippedItems(t, plan)),
    [list, plan, t],
  );

  const header = (
    <Column gap="md">
      <PreviewSummary {...summaryProps} />
      {counts.trades > 0 && counts.skipped > 0 && (
        <Toggle
          label={t('transfer.import.preview.list')}
          options={LISTS}
          value={list}
          nameOf={(option) => t(`transfer.import.preview.${option}`, { count: counts[option] })}
          onChange={setList}
        />
      )}
      {counts.trades === 0 && <Notice message={t('transfer.import.preview.noTrades')} />}
    </Column>
  );

  return (
    <>
      <CardList
        items={items}
        keyOf={(item) => item.key}
        groupOf={(item) => item.group}
        render={(item) => renderItem(item, plan)}
        header={header}
      />
      <Footer>
        {!!saveError && <Notice tone="loss" message={getErrorText(saveError)} />}
        {changeCount > 0 ? (
          <Button label={t('transfer.import.preview.confirm', { count: changeCount })} onPress={onConfirm} />
        ) : (
          <>
            <Text variant="label" align="center">
              {t('transfer.import.preview.nothingNew')}
            </Text>
            <Button look="outlined" label={t('transfer.import.pick.another')} onPress={onPick} />
          </>
        )}
      </Footer>
    </>
  );
}

function renderItem(item: PreviewItem, plan: ImportPlan) {
  switch (item.kind) {
    case 'trade':
      return <PlannedTradeRow trade={item.trade} />;
    case 'explanation':
      return <SkipExplanation row={item.row} />;
    case 'line':
      return <SkippedLine row={item.row} excerpt={plan.getExcerpt?.(item.row.line)} />;
  }
}
