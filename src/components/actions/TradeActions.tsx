import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entry } from '@domain/trades/entry';
import type { Trade } from '@domain/trades/schema';
import { Button, Row } from '@/components/common';
import { openOptions } from '@/validators/actions';
import type { ActionProps } from './ActionSheet';
import { EndingSheet } from './EndingSheet';
import { ExecutionSheet } from './ExecutionSheet';
import { RollSheet } from './RollSheet';

const WITH_OPTIONS = ['close', 'open', 'roll', 'expiry', 'delivery', 'settlement'] as const;

type Action = (typeof WITH_OPTIONS)[number];

/** What can happen to a trade next. */
export function TradeActions({ entry: { trade, result } }: { entry: Entry }) {
  const { t } = useTranslation();
  const [started, setStarted] = useState<{ action: Action; trade: Trade } | null>(null);
  const actions: readonly Action[] = result.closed
    ? ['open']
    : openOptions(trade).length > 0
      ? WITH_OPTIONS
      : ['close', 'open'];

  return (
    <>
      <Row wraps align="stretch">
        {actions.map((action) => (
          <Button
            grows
            key={action}
            look={action === 'close' ? 'filled' : 'outlined'}
            label={t(`actions.${action}.title`)}
            onPress={() => setStarted({ action, trade })}
          />
        ))}
      </Row>
      {started && <SheetFor {...started} onClose={() => setStarted(null)} />}
    </>
  );
}

function SheetFor({ action, ...sheet }: ActionProps & { action: Action }) {
  if (action === 'roll') return <RollSheet {...sheet} />;
  if (action === 'open' || action === 'close') return <ExecutionSheet {...sheet} action={action} />;
  return <EndingSheet {...sheet} kind={action} />;
}
