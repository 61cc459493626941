import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { TradeEditor } from '@/components/form/TradeEditor';
import { useEntry, useToday } from '@/hooks/useJournal';
import { valuesToRepeat } from '@/validators/fromTrade';
import { blankValues } from '@/validators/layout';

export default function NewTradeRoute() {
  const { like = '' } = useLocalSearchParams<{ like?: string }>();
  const model = useEntry(like);
  const today = useToday();
  const [initial] = useState(() => (model ? valuesToRepeat(model.trade, today) : blankValues()));
  return (
    <TradeEditor initial={initial} draftName="new" onSaved={({ id }) => router.replace(`/trade/${id}`)} />
  );
}
