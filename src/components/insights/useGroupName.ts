import { useTranslation } from 'react-i18next';
import { NO_GROUP, type Dimension, type ExpiryBand, type HoldingBand } from '@domain/insights/breakdowns';
import type { Strategy } from '@domain/trades/schema';
import { formatWeekday } from '@/lib/dates';

export function useGroupName(): (dimension: Dimension, key: string) => string {
  const { t } = useTranslation();
  return (dimension, key) => {
    switch (dimension) {
      case 'strategy':
        return t(`trade.strategy.${key as Strategy}`);
      case 'ticker':
        return key;
      case 'tag':
        return key === NO_GROUP ? t('insights.noTag') : key;
      case 'weekday':
        return formatWeekday(Number(key));
      case 'hour':
        return key === NO_GROUP
          ? t('insights.noTime')
          : t('insights.hourRange', { hour: key.padStart(2, '0') });
      case 'holding':
        return t(`insights.holdingBand.${key as HoldingBand}`);
      case 'expiry':
        return key === NO_GROUP ? t('insights.noExpiry') : t(`insights.expiryBand.${key as ExpiryBand}`);
    }
  };
}
