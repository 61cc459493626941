import { useTranslation } from 'react-i18next';
import type { Regrouping } from '@domain/trades/regroup';
import { evaluateTrade } from '@domain/trades/result';
import type { Trade } from '@domain/trades/schema';
import { Button, FieldError, Footer, Pnl, Row, Text } from '@/components/common';
import { useRegroup, type RegroupMode } from '@/hooks/useRegroup';

interface RegroupFooterProps {
  mode: RegroupMode;
  /** The number of selected trades or legs. */
  selectedCount: number;
  /** The trades that `regrouping` replaces. */
  originals: readonly Trade[];
  regrouping: Regrouping;
}

/** Shows the resulting trades, or why there are none, above the button that saves them. */
export function RegroupFooter({ mode, selectedCount, originals, regrouping }: RegroupFooterProps) {
  const { t } = useTranslation();
  const { saveRegrouping, isSaving } = useRegroup(mode);
  const fault = selectedCount > 0 ? regrouping.fault : undefined;
  const changes = selectedCount > 0 && !regrouping.fault ? regrouping : undefined;
  const [targetTrade, newTrade] = changes?.save ?? [];

  return (
    <Footer>
      {fault && (
        <FieldError message={fault === 'noLegs' ? t('transfer.regroup.keepOne') : t(`faults.${fault}`)} />
      )}
      {targetTrade && (
        <ResultingTrade labelKey={mode === 'merge' ? 'becomes' : 'stays'} trade={targetTrade} />
      )}
      {newTrade && <ResultingTrade labelKey="movesOut" trade={newTrade} />}
      <Button
        label={t(`transfer.regroup.${mode}Action`, { count: selectedCount })}
        isBusy={isSaving}
        isDisabled={!changes}
        onPress={() => changes && saveRegrouping(originals, changes)}
      />
    </Footer>
  );
}

function ResultingTrade({ labelKey, trade }: { labelKey: 'becomes' | 'stays' | 'movesOut'; trade: Trade }) {
  const { t } = useTranslation();
  return (
    <Row spreads>
      <Text>{t(`transfer.regroup.${labelKey}`, { strategy: t(`trade.strategy.${trade.strategy}`) })}</Text>
      <Pnl amount={evaluateTrade(trade).pnl} />
    </Row>
  );
}
