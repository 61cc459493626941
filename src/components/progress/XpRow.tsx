import { useTranslation } from 'react-i18next';
import type { XpEvent, XpReason } from '@domain/progress/xp';
import { ListRow, Text, type IconName } from '@/components/common';
import { useEntry } from '@/hooks/useJournal';

const ICONS: Record<XpReason, IconName> = {
  log_trade: 'edit',
  close_trade: 'check_circle',
  analysis: 'auto_awesome',
  review_read: 'insights',
  streak_bonus: 'local_fire_department',
};

export function XpRow({ event: { reason, cause, amount } }: { event: XpEvent }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={ICONS[reason]}
      title={t(`progress.reason.${reason}`)}
      caption={useEntry(cause)?.trade.ticker}
      value={
        <Text variant="amount" tone="primary">
          {t('common.xpGain', { xp: amount })}
        </Text>
      }
    />
  );
}
