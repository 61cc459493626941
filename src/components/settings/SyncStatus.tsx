import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  Fact,
  IconButton,
  Meter,
  RoundIcon,
  Row,
  Sheet,
  Text,
} from '@/components/common';
import { useSync } from '@/hooks/useSync';
import { formatInstant } from '@/lib/dates';
import { formatFixed } from '@/lib/numbers';

const LOOKS = {
  idle: { icon: 'cloud_done', tone: 'gain' },
  syncing: { icon: 'sync', tone: 'primary' },
  offline: { icon: 'cloud_off', tone: 'caution' },
  failed: { icon: 'sync_problem', tone: 'loss' },
} as const;

export function SyncStatus() {
  const { t } = useTranslation();
  const { standing, phase, lastSyncedAt, pendingCount, syncNow } = useSync();
  const { icon, tone } = LOOKS[standing];
  return (
    <>
      <Row gap="md">
        <RoundIcon name={icon} tone={tone} />
        <Column fills>
          <Text variant="strong">{t(`sync.${standing}.title`)}</Text>
          <Text variant="caption">{t(`sync.${standing}.body`)}</Text>
        </Column>
      </Row>
      <Fact label={t('sync.last')} value={lastSyncedAt ? formatInstant(lastSyncedAt) : t('sync.never')} />
      <Fact label={t('sync.pending')} value={formatFixed(pendingCount)} />
      <Button
        look="outlined"
        icon="sync"
        label={t('sync.now')}
        isBusy={phase === 'syncing'}
        onPress={syncNow}
      />
    </>
  );
}

/** The sync's state as an icon in a header, which opens the details. */
export function SyncButton() {
  const { t } = useTranslation();
  const { standing } = useSync();
  const [isOpen, setOpen] = useState(false);
  const { icon, tone } = LOOKS[standing];
  return (
    <>
      <IconButton
        icon={icon}
        tone={standing === 'idle' ? 'muted' : tone}
        label={t(`sync.${standing}.title`)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('sync.title')} onClose={() => setOpen(false)}>
          <SyncStatus />
        </Sheet>
      )}
    </>
  );
}

/** Shows only during a sync that takes several requests, such as a new phone's first. */
export function SyncProgress() {
  const { t } = useTranslation();
  const { progress } = useSync();
  if (!progress) return null;
  const label = t(`sync.${progress.direction}`, progress);
  return (
    <Card>
      <Text variant="strong">{label}</Text>
      <Meter label={label} value={progress.done} max={progress.total} />
    </Card>
  );
}
