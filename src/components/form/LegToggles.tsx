import { useTranslation } from 'react-i18next';
import type { Leg } from '@domain/trades/schema';
import { Toggle } from '@/components/common';

interface LegTogglesProps {
  leg: Pick<Leg, 'side' | 'kind'>;
  onChange(property: 'side' | 'kind', value: string): void;
}

const SIDES = ['buy', 'sell'] as const;
const KINDS = ['call', 'put', 'stock'] as const;

export function LegToggles({ leg, onChange }: LegTogglesProps) {
  const { t } = useTranslation();
  return (
    <>
      <Toggle
        label={t('form.side')}
        options={SIDES}
        value={leg.side}
        nameOf={(side) => t(`trade.side.${side}`)}
        onChange={(side) => onChange('side', side)}
      />
      <Toggle
        label={t('form.kind')}
        options={KINDS}
        value={leg.kind}
        nameOf={(kind) => t(`trade.kindTitle.${kind}`)}
        onChange={(kind) => onChange('kind', kind)}
      />
    </>
  );
}
