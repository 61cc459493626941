import { useTranslation } from 'react-i18next';
import { Text, Touchable } from '@/components/common';
import { DASH } from '@/lib/numbers';
import { ROUND, SPACE, themedStyles, useTheme } from '@/theme';
import { sharedStrike, type LegValues, type TradeValues } from '@/validators/tradeValues';
import { LegMenu } from './FillInputs';
import { Errors, useScope } from './FormScope';
import { ExpiryInput, NumberInput } from './inputs';
import { FillNotes, GridRow, PriceCell, QuietCell } from './LegGrid';
import { LegOptions } from './LegOptions';

export function LegRow({ leg, index }: { leg: LegValues; index: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { values, set } = useScope<TradeValues>();
  const name = `legs.${index}`;
  const number = index + 1;
  const shape = `${t(`trade.side.${leg.side}`)} ${t(`trade.kind.${leg.kind}`)}`;
  const tone = leg.side === 'buy' ? 'primary' : 'caution';
  const isOption = leg.kind !== 'stock';

  return (
    <>
      <GridRow
        leg={
          <Touchable
            aria-label={t('form.switchSide', { shape, number })}
            onPress={() => set(`${name}.side`, leg.side === 'buy' ? 'sell' : 'buy')}
            style={[styles.pill, { borderColor: colors[tone] }]}
          >
            <Text variant="label" tone={tone} align="center" maxFontSizeMultiplier={1.4}>
              {shape}
            </Text>
          </Touchable>
        }
        strike={
          isOption ? (
            <NumberInput
              hidesLabel
              name={`${name}.strike`}
              label={t('form.legStrike', { number })}
              placeholder={sharedStrike(values)}
            />
          ) : (
            <QuietCell text={DASH} />
          )
        }
        price={<PriceCell name="rounds.0" legId={leg.id} label={t('form.legPrice', { number })} />}
        more={
          <LegMenu title={t('form.leg', { number })}>
            <LegOptions legId={leg.id} />
          </LegMenu>
        }
      />
      {isOption && leg.expiry !== null && (
        <ExpiryInput name={`${name}.expiry`} label={t('form.legExpiry', { number })} />
      )}
      <Errors names={[`${name}.strike`, `${name}.expiry`]} />
      <FillNotes name="rounds.0" legId={leg.id} />
    </>
  );
}

const useStyles = themedStyles(() => ({
  pill: { paddingHorizontal: SPACE.xs, borderWidth: 1, borderRadius: ROUND },
}));
