import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Amount } from '@domain/money/decimal';
import { Card, Column, Pnl, Text } from '@/components/common';
import { dotted } from '@/lib/lists';
import { EquityLine } from './EquityLine';

interface PnlCardProps extends ComponentProps<typeof EquityLine> {
  period: string;
  netPnl: Amount;
  note?: string;
  children: ReactNode;
}

/** A period's net P&L as one large figure, over the line that led to it. */
export function PnlCard({ period, netPnl, note, children, ...line }: PnlCardProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <Column>
        <Text variant="overline">{dotted(t('common.netPnl'), period)}</Text>
        <Pnl variant="display" amount={netPnl} />
        {note !== undefined && <Text variant="caption">{note}</Text>}
        <EquityLine {...line} />
      </Column>
      {children}
    </Card>
  );
}
