import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Row, ShortList, Text } from '@/components/common';
import { useSettleConflict } from '@/hooks/useConflicts';
import { formatInstant } from '@/lib/dates';
import type { OpenConflict, TradeVersion } from '@/storage/types';
import { useDifferences } from './useDifferences';

interface VersionCardProps {
  place: 'current' | 'other';
  version: TradeVersion;
  rival: TradeVersion;
  isDisabled: boolean;
  onKeep(place: 'current' | 'other'): void;
}

export function Comparison({
  conflict: { id, current, other },
  onSettled,
}: {
  conflict: OpenConflict;
  onSettled(): void;
}) {
  const { t } = useTranslation();
  const { mutate: keep, isPending } = useSettleConflict(id, onSettled);
  const hasDelete = current.deleted || other.deleted;
  return (
    <>
      <Text tone="muted">
        {t(hasDelete ? 'conflict.editAndDelete' : 'conflict.twoEdits', { ticker: current.trade.ticker })}
      </Text>
      <VersionCard place="current" version={current} rival={other} isDisabled={isPending} onKeep={keep} />
      <VersionCard place="other" version={other} rival={current} isDisabled={isPending} onKeep={keep} />
      {!hasDelete && (
        <Button
          look="outlined"
          label={t('conflict.keepBoth')}
          isDisabled={isPending}
          onPress={() => keep('both')}
        />
      )}
    </>
  );
}

function VersionCard({ place, version: { trade, deleted }, rival, isDisabled, onKeep }: VersionCardProps) {
  const { t } = useTranslation();
  const differences = useDifferences(trade, rival.trade);
  const title = t(`conflict.${place}`);
  return (
    <Card role="group" aria-label={title}>
      <Row spreads wraps>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="caption">{formatInstant(trade.updatedAt)}</Text>
      </Row>
      {deleted && <Text tone="loss">{t('conflict.deleted')}</Text>}
      {!deleted && differences.length === 0 && <Text tone="muted">{t('conflict.same')}</Text>}
      {!deleted &&
        differences.map(({ label, lines }) => (
          <Column key={label}>
            <Text variant="caption">{label}</Text>
            <ShortList items={lines} limit={8} render={(line, index) => <Text key={index}>{line}</Text>} />
          </Column>
        ))}
      <Button
        look={deleted ? 'danger' : 'filled'}
        label={t(deleted ? 'conflict.keepDeleted' : 'conflict.keep')}
        isDisabled={isDisabled}
        onPress={() => onKeep(place)}
      />
    </Card>
  );
}
