import { Redirect, useLocalSearchParams } from 'expo-router';
import { z } from 'zod';
import { DIMENSIONS } from '@domain/insights/breakdowns';
import { GroupTrades } from '@/components/insights/GroupTrades';

const paramsSchema = z.object({
  from: z.string(),
  to: z.string(),
  by: z.enum([...DIMENSIONS, 'habit']),
  group: z.string(),
});

export default function GroupRoute() {
  const { data } = paramsSchema.safeParse(useLocalSearchParams());
  return data ? <GroupTrades {...data} /> : <Redirect href="/insights" />;
}
