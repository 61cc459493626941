import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { Trade } from '@domain/trades/schema';
import { TradeEditor } from '@/components/form/TradeEditor';
import { MissingTrade } from '@/components/trade/MissingTrade';
import { useEntry } from '@/hooks/useJournal';
import { valuesToEdit } from '@/validators/fromTrade';
import type { TradeValues } from '@/validators/tradeValues';

export default function EditTradeRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useEntry(id);
  // The form keeps the version that it started from, even if a sync changes the trade while it is open.
  const [baseVersion, setBaseVersion] = useState<{ original: Trade; initial: TradeValues }>();
  if (entry && !baseVersion) setBaseVersion({ original: entry.trade, initial: valuesToEdit(entry.trade) });

  if (!baseVersion) return <MissingTrade />;
  return <TradeEditor {...baseVersion} draftName={id} onSaved={() => router.dismissTo(`/trade/${id}`)} />;
}
