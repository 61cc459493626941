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
import { useSync, useSyncNow } from '@/hooks/useSync';
import { formatInstant } from '@/lib/dates';
import { formatFixed } from '@/lib/numbers';

const PHASE_STYLES = {
  idle: { icon: 'cloud_done', tone: 'gain' },
  syncing: { icon: 'sync', tone: 'primary' },
  offline: { icon: 'cloud_off', tone: 'caution' },
  failed: { icon: 'sync_problem', tone: 'loss' },
} as const;

export function SyncStatus() {
  const { t } = useTranslation();
  const { displayPhase, lastSyncedAt, pendingCount } = useSync();
  const syncNow = useSyncNow();
  const { icon, tone } = PHASE_STYLES[displayPhase];
  return (
    <>
      <Row gap="md">
        <RoundIcon name={icon} tone={tone} />
        <Column fills>
          <Text variant="strong">{t(`sync.${displayPhase}.title`)}</Text>
          <Text variant="caption">{t(`sync.${displayPhase}.body`)}</Text>
        </Column>
      </Row>
      <Fact label={t('sync.last')} value={lastSyncedAt ? formatInstant(lastSyncedAt) : t('sync.never')} />
      <Fact label={t('sync.pending')} value={formatFixed(pendingCount)} />
      <Button
        look="outlined"
        icon="sync"
        label={t('sync.now')}
        isBusy={syncNow.isPending}
        onPress={syncNow.mutate}
      />
    </>
  );
}

/** The sync's state as an icon in a header, which opens the details. */
export function SyncButton() {
  const { t } = useTranslation();
  const { displayPhase } = useSync();
  const [isOpen, setOpen] = useState(false);
  const { icon, tone } = PHASE_STYLES[displayPhase];
  return (
    <>
      <IconButton
        icon={icon}
        tone={displayPhase === 'idle' ? 'muted' : tone}
        label={t(`sync.${displayPhase}.title`)}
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
