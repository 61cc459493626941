import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Amount } from '@domain/money/decimal';
import { Card, Column, Pnl, Text } from '@/components/common';
import { useMoney } from '@/hooks/useMoney';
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
  const money = useMoney();
  const label = dotted(t('common.netPnl'), period);
  return (
    <Card>
      <Column>
        <Column accessible role="group" aria-label={`${label}: ${money.pnl(netPnl)}`}>
          <Text variant="overline">{label}</Text>
          <Pnl variant="display" amount={netPnl} />
        </Column>
        {note !== undefined && <Text variant="caption">{note}</Text>}
        <EquityLine {...line} />
      </Column>
      {children}
    </Card>
  );
}
