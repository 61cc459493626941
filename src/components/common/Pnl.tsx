import type { Amount } from '@domain/money/decimal';
import { useMoney } from '@/hooks/useMoney';
import { toneOf } from '@/lib/numbers';
import { useTheme } from '@/theme';
import { Text, type TextProps } from './Text';

/** How many characters of the largest type fit in a card on the narrowest phone. */
const DISPLAY_CHARACTERS = 11;

/** A gain or loss, signed and coloured. */
export function Pnl({ amount, variant = 'amount' }: { amount: Amount | null } & Pick<TextProps, 'variant'>) {
  const text = useMoney().pnl(amount);
  const { fontSize } = useTheme().type.display;
  const isDisplay = variant === 'display';
  return (
    <Text
      variant={variant}
      tone={toneOf(amount)}
      allowFontScaling={!isDisplay}
      style={isDisplay && { fontSize: fontSize * Math.min(1, DISPLAY_CHARACTERS / text.length) }}
    >
      {text}
    </Text>
  );
}
