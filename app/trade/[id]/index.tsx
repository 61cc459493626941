import { useLocalSearchParams } from 'expo-router';
import { MissingTrade } from '@/components/trade/MissingTrade';
import { TradeDetail } from '@/components/trade/TradeDetail';
import { useEntry } from '@/hooks/useJournal';

export default function TradeRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useEntry(id);
  return entry ? <TradeDetail key={id} entry={entry} /> : <MissingTrade />;
}
