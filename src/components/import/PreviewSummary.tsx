import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { countRows, getOpenTradesPnl, netPnlOf, type ImportPlan } from '@domain/import/plan';
import { isMalformed } from '@domain/import/problems';
import { Button, Card, Column, ListRow, Notice, Pnl, Stat, Stats, Text, Toggle } from '@/components/common';
import type { ImportRequest } from '@/hooks/useImport';
import { useMoney } from '@/hooks/useMoney';
import { formatFixed } from '@/lib/numbers';

export interface PreviewSummaryProps {
  request: ImportRequest;
  plan: ImportPlan;
  onChangeZone(zone: ImportRequest['zone']): void;
  onClearAnswers(): void;
}

const TRADE_GROUPS = ['added', 'extended', 'present'] as const;
const WARNINGS = ['malformed', 'attention', 'deleted'] as const;
const ZONES = ['newYork', 'deviceZone'] as const;

export function PreviewSummary({ request, plan, onChangeZone, onClearAnswers }: PreviewSummaryProps) {
  const { t } = useTranslation();
  const { netPnl, openTradesPnl, rowCount, warningCounts } = useMemo(() => getTotals(plan), [plan]);
  const money = useMoney();
  const source = t(`transfer.import.source.${plan.source}`);

  return (
    <>
      <ListRow
        icon="description"
        title={request.file.name}
        caption={t('transfer.import.preview.rows', { source, count: rowCount })}
      />
      <Card>
        <Column>
          <Text variant="overline">{t('transfer.import.preview.netPnl')}</Text>
          <Pnl variant="display" amount={netPnl} />
          {openTradesPnl !== 0n && (
            <Text variant="caption">
              {t('transfer.import.preview.openPnl', { amount: money.pnl(openTradesPnl) })}
            </Text>
          )}
        </Column>
        <Stats>
          {TRADE_GROUPS.map((group) => (
            <Stat
              key={group}
              label={t(`transfer.import.preview.${group}`)}
              value={formatFixed(plan[group].length)}
            />
          ))}
        </Stats>
      </Card>
      {WARNINGS.filter((warning) => warningCounts[warning] > 0).map((warning) => (
        <Notice
          key={warning}
          tone="caution"
          message={t(`transfer.import.preview.${warning}`, { count: warningCounts[warning] })}
        />
      ))}
      {plan.usedZone && (
        <Column gap="xs">
          <Text variant="caption">{t('transfer.import.preview.zone')}</Text>
          <Toggle
            label={t('transfer.import.preview.zone')}
            options={ZONES}
            value={request.zone}
            nameOf={(zone) => t(`transfer.import.preview.${zone}`)}
            onChange={onChangeZone}
          />
        </Column>
      )}
      {Object.keys(request.answers).length > 0 && (
        <Button
          look="outlined"
          label={t(`transfer.import.preview.${request.answers.columns ? 'rematch' : 'reanswer'}`)}
          onPress={onClearAnswers}
        />
      )}
    </>
  );
}

function getTotals(plan: ImportPlan) {
  const changedTrades = [...plan.added, ...plan.extended.map(({ after }) => after)];
  return {
    netPnl: netPnlOf(plan),
    openTradesPnl: getOpenTradesPnl(plan),
    rowCount: countRows(plan),
    warningCounts: {
      malformed: plan.skipped.filter(isMalformed).length,
      attention: changedTrades.filter((trade) => trade.needsAttention).length,
      deleted: plan.skipped.filter(({ reason }) => reason === 'deleted').length,
    },
  };
}
