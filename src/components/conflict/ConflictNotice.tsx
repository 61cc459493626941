import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common';
import { useConflicts } from '@/hooks/useConflicts';

/** Leads to the conflicts of one trade or of all, which includes those whose trade is now deleted. */
export function ConflictNotice({ tradeId }: { tradeId?: string }) {
  const { t } = useTranslation();
  const count = useConflicts(tradeId).length;
  if (count === 0) return null;
  return (
    <Notice
      tone="caution"
      icon="call_split"
      message={tradeId ? t('conflict.thisTrade') : t('conflict.count', { count })}
      action={{
        label: t('conflict.compare'),
        onPress: () => router.navigate({ pathname: '/conflicts', params: { tradeId } }),
      }}
    />
  );
}
