import { useTranslation } from 'react-i18next';
import type { Trade } from '@domain/trades/schema';
import { Card, Section, Text } from '@/components/common';
import { dotted } from '@/lib/lists';

export function TradeNotes({ trade: { notes, tags } }: { trade: Trade }) {
  const { t } = useTranslation();
  if (notes === '' && tags.length === 0) return null;
  return (
    <Section title={t('detail.notes')}>
      <Card>
        {tags.length > 0 && (
          <Text variant="label" tone="primary">
            {dotted(...tags)}
          </Text>
        )}
        {notes !== '' && <Text selectable>{notes}</Text>}
      </Card>
    </Section>
  );
}
