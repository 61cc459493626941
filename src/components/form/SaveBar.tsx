import { useTranslation } from 'react-i18next';
import { abs } from '@domain/money/decimal';
import { runLeg } from '@domain/trades/leg';
import { netPosition } from '@domain/trades/netPrice';
import { evaluateTrade } from '@domain/trades/result';
import { Button, Column, FieldError, Notice, Row, Stat } from '@/components/common';
import { useErrorText } from '@/hooks/useErrorText';
import { useMoney } from '@/hooks/useMoney';
import { useTradeWords } from '@/hooks/useTradeWords';
import { dotted } from '@/lib/lists';
import { DASH, formatPrice, toneOf } from '@/lib/numbers';
import { WHOLE_FORM, type Reading } from '@/validators/reader';
import { useScope } from './FormScope';

interface SaveBarProps {
  saving: { isPending: boolean; error: unknown };
  onSave(): void;
}

/** Fields that no amount depends on. */
const DESCRIPTIVE = /^(ticker|planned|newTag|notes)|(strike|expiry)$/;

/** The live result of what is typed, and the Save button. */
export function SaveBar({ saving, onSave }: SaveBarProps) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const fault = useScope().errorAt(WHOLE_FORM);
  return (
    <>
      {!!saving.error && <Notice tone="loss" message={errorText(saving.error)} />}
      {fault && <FieldError message={fault} />}
      <Row wraps gap="md">
        <LiveResult />
        <Column style={{ flexGrow: 2, flexBasis: 96 }}>
          <Button label={t('common.save')} isBusy={saving.isPending} onPress={onSave} />
        </Column>
      </Row>
    </>
  );
}

export function hasSoundAmounts({ trade, issues }: Reading): boolean {
  const isOpened = trade.legs.every(({ executions }) => executions.some(({ action }) => action === 'open'));
  return (
    isOpened &&
    issues.every(({ field }) => DESCRIPTIVE.test(field)) &&
    trade.legs.every((leg) => runLeg(leg).held >= 0n)
  );
}

function LiveResult() {
  const { t } = useTranslation();
  const money = useMoney();
  const words = useTradeWords();
  const reading = useScope();
  const { trade } = reading;
  if (!hasSoundAmounts(reading)) return <Stat label={t('form.result')} value={DASH} />;

  const { entry, entryCash, exit } = netPosition(trade);
  if (trade.legs.some(({ executions }) => executions.some(({ action }) => action === 'close'))) {
    const { pnl, status } = evaluateTrade(trade);
    const prices =
      trade.legs.length > 1 && exit !== null
        ? `${words.netPrice(entry)} → ${words.netPrice(-exit)}`
        : undefined;
    return (
      <Stat label={t(`detail.realized.${status}`)} value={money.pnl(pnl)} tone={toneOf(pnl)} note={prices} />
    );
  }
  return (
    <Stat
      label={t(entry < 0n ? 'trade.net.credit' : 'trade.net.debit')}
      value={dotted(formatPrice(abs(entry)), money.cash(entryCash))}
    />
  );
}
