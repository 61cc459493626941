import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

interface ShortListProps<T> {
  items: readonly T[];
  /** How many show at least. */
  limit: number;
  render(item: T, index: number): ReactNode;
}

const STEP = 50;

/** The start of a list inside a scrolling page, and a button for more. */
export function ShortList<T>({ items, limit, render }: ShortListProps<T>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(limit);
  if (shown < limit) setShown(limit);
  const count = Math.min(items.length - shown, STEP);
  return (
    <>
      {items.slice(0, shown).map(render)}
      {count > 0 && (
        <Button look="plain" label={t('common.showMore', { count })} onPress={() => setShown(shown + STEP)} />
      )}
    </>
  );
}
