import type { Amount } from '@domain/money/decimal';
import { DASH, formatCash, formatPnl } from '@/lib/numbers';
import { useAppearanceStore } from '@/stores/appearanceStore';

/** Formats amounts in the user's currency symbol: `pnl` with a sign, `cash` without. */
export function useMoney() {
  const symbol = useAppearanceStore((state) => state.currencySymbol);
  return {
    pnl: (amount: Amount | null) => (amount === null ? DASH : formatPnl(amount, symbol)),
    cash: (amount: Amount) => formatCash(amount, symbol),
  };
}
