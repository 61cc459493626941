import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { TradeEditor } from '@/components/form/TradeEditor';
import { MissingTrade } from '@/components/trade/MissingTrade';
import { useEntry } from '@/hooks/useJournal';
import { valuesToEdit } from '@/validators/fromTrade';
import type { TradeValues } from '@/validators/tradeValues';

export default function EditTradeRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useEntry(id);
  // The form keeps the version that it started from, whatever a sync brings while it is open.
  const [initial, setInitial] = useState<TradeValues>();
  if (entry && !initial) setInitial(valuesToEdit(entry.trade));

  if (!initial) return <MissingTrade />;
  return (
    <TradeEditor
      isNew={false}
      initial={initial}
      draftName={id}
      onSaved={() => router.dismissTo(`/trade/${id}`)}
    />
  );
}
