import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { JournalGate, Screen, Toggle } from '@/components/common';
import { MergeForm } from '@/components/regroup/MergeForm';
import { SplitForm } from '@/components/regroup/SplitForm';
import { MissingTrade } from '@/components/trade/MissingTrade';
import { useEntry } from '@/hooks/useJournal';
import type { RegroupMode } from '@/hooks/useRegroup';

const MODES: RegroupMode[] = ['merge', 'split'];

export default function RegroupRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useEntry(id);
  const [mode, setMode] = useState<RegroupMode>('merge');
  if (!entry) return <MissingTrade />;

  return (
    <Screen
      title={entry.trade.ticker}
      exit="close"
      toggle={
        <Toggle
          label={t('transfer.regroup.title')}
          options={MODES}
          value={mode}
          nameOf={(option) => t(`transfer.regroup.${option}`)}
          onChange={setMode}
        />
      }
    >
      <JournalGate>
        {mode === 'merge' ? <MergeForm target={entry} /> : <SplitForm trade={entry.trade} />}
      </JournalGate>
    </Screen>
  );
}
