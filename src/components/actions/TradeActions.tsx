import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { expiringOf } from '@domain/options/openPositions';
import type { Entry } from '@domain/trades/entry';
import type { Trade } from '@domain/trades/schema';
import { Button, Row } from '@/components/common';
import { useClockStore } from '@/stores/clockStore';
import { openOptions } from '@/validators/actions';
import type { ActionProps } from './ActionSheet';
import { AddLegSheet } from './AddLegSheet';
import { EndingSheet } from './EndingSheet';
import { ExecutionSheet } from './ExecutionSheet';
import { RollSheet } from './RollSheet';

const ALL_ACTIONS = ['close', 'open', 'roll', 'addLeg', 'expiry', 'settlement', 'delivery'] as const;

type Action = (typeof ALL_ACTIONS)[number];

/** A button for each action that the trade's state allows, and the sheet of the chosen one. */
export function TradeActions({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const { trade } = entry;
  const [activeSheet, setActiveSheet] = useState<{ action: Action; trade: Trade } | null>(null);
  const isPastExpiry = useClockStore(({ now }) => expiringOf(trade, now.toISOString()).isPastExpiry);
  const primaryAction = isPastExpiry ? 'expiry' : 'close';

  return (
    <>
      <Row wraps align="stretch">
        {getAvailableActions(entry).map((action) => (
          <Button
            grows
            key={action}
            look={action === primaryAction ? 'filled' : 'outlined'}
            label={t(`actions.${action}.title`)}
            onPress={() => setActiveSheet({ action, trade })}
          />
        ))}
      </Row>
      {activeSheet && <ActiveSheet {...activeSheet} onClose={() => setActiveSheet(null)} />}
    </>
  );
}

function ActiveSheet({ action, ...sheet }: ActionProps & { action: Action }) {
  if (action === 'addLeg') return <AddLegSheet {...sheet} />;
  if (action === 'roll') return <RollSheet {...sheet} />;
  if (action === 'open' || action === 'close') return <ExecutionSheet {...sheet} action={action} />;
  return <EndingSheet {...sheet} kind={action} />;
}

function getAvailableActions({ trade, result }: Entry): readonly Action[] {
  if (result.closed) return ['open'];
  return openOptions(trade).length > 0 ? ALL_ACTIONS : ['close', 'open', 'addLeg'];
}
