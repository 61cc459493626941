import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import type { Leg } from '@domain/trades/schema';
import { ChoiceRow, Column } from '@/components/common';
import { useTradeWords } from '@/hooks/useTradeWords';
import type { Round } from '@/validators/round';
import { toggleFill } from '@/validators/roundFills';
import { FillInputs, LegMenu } from './FillInputs';
import { useScope } from './FormScope';
import { FillNotes, GridHeading, GridRow, PriceCell } from './LegGrid';
import { NetPrice } from './NetPrice';
import { RoundTerms } from './RoundTerms';

interface RoundFieldsProps {
  name: string;
  /** The legs that can take part. */
  legs: readonly Leg[];
  captionOf?(leg: Leg): string;
}

/** An entry or an exit on legs that are already laid out. */
export function RoundFields({ name, legs, captionOf }: RoundFieldsProps) {
  const { t } = useTranslation();
  const words = useTradeWords();
  const { valueAt, set } = useScope();
  const round = valueAt<Round>(name);
  const soleLegId = legs.length === 1 ? legs.find(({ id }) => id in round.fills)?.id : undefined;

  return (
    <Column gap="sm">
      <RoundTerms name={name} soleLegId={soleLegId} />
      {!soleLegId && <GridHeading hasMore />}
      {!soleLegId &&
        legs.map((leg) => {
          const title = words.position(leg);
          const isIncluded = leg.id in round.fills;
          return (
            <Fragment key={leg.id}>
              <GridRow
                leg={
                  <ChoiceRow
                    role="checkbox"
                    title={title}
                    caption={captionOf?.(leg)}
                    isChosen={isIncluded}
                    onPress={() => set(name, toggleFill(round, leg, legs))}
                  />
                }
                price={
                  <PriceCell
                    name={name}
                    legId={leg.id}
                    label={`${t(`form.price.${round.action}`)}, ${title}`}
                  />
                }
                more={
                  isIncluded ? (
                    <LegMenu title={title}>
                      <FillInputs name={name} leg={leg} />
                    </LegMenu>
                  ) : null
                }
              />
              <FillNotes name={name} legId={leg.id} />
            </Fragment>
          );
        })}
      <NetPrice name={name} />
    </Column>
  );
}
