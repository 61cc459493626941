import { Redirect, useLocalSearchParams } from 'expo-router';
import { z } from 'zod';
import { periodAround, REVIEW_PERIODS } from '@domain/time/periods';
import { daySchema } from '@domain/time/schema';
import { JournalGate, Screen, Scroll } from '@/components/common';
import { EmptyPeriod } from '@/components/reviews/EmptyPeriod';
import { ReviewBody } from '@/components/reviews/ReviewBody';
import { usePeriod } from '@/hooks/useJournal';
import { formatPeriod } from '@/lib/dates';

const paramsSchema = z.object({ period: z.enum(REVIEW_PERIODS), start: daySchema });

export default function ReviewRoute() {
  const { data } = paramsSchema.safeParse(useLocalSearchParams());
  return data ? <Review {...data} /> : <Redirect href="/reviews" />;
}

function Review({ period, start }: z.output<typeof paramsSchema>) {
  const range = periodAround(period, start);
  const { count } = usePeriod(range).overview;
  return (
    <Screen title={formatPeriod(period, range)} exit="back">
      <JournalGate>
        <Scroll>{count > 0 ? <ReviewBody period={period} range={range} /> : <EmptyPeriod />}</Scroll>
      </JournalGate>
    </Screen>
  );
}
