import { useTranslation } from 'react-i18next';
import { Button, Meter, Placeholder, Scroll, Text } from '@/components/common';
import { formatPercent } from '@/lib/numbers';

interface ProgressStepProps {
  activity: 'reading' | 'saving';
  fileName: string;
  /** From 0 to 1. */
  progress: number;
  onCancel?(): void;
}

export function ProgressStep({ activity, fileName, progress, onCancel }: ProgressStepProps) {
  const { t } = useTranslation();
  const title = t(`transfer.import.working.${activity}`);
  return (
    <Scroll>
      <Placeholder icon="description" title={title} message={fileName}>
        <Meter label={title} value={Math.round(progress * 100)} max={100} />
        <Text variant="amount" tone="muted" align="center">
          {formatPercent(progress)}
        </Text>
        {onCancel && <Button look="plain" label={t('common.cancel')} onPress={onCancel} />}
      </Placeholder>
    </Scroll>
  );
}
