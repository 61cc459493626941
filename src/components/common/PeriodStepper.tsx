import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { periodAfter, periodBefore, type DayRange, type Period } from '@domain/time/periods';
import { useToday } from '@/hooks/useJournal';
import { formatPeriod } from '@/lib/dates';
import { SPACE } from '@/theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

interface PeriodStepperProps {
  period: Period;
  range: DayRange;
  onChange(range: DayRange): void;
  /** Shown after the period's name. */
  children?: ReactNode;
}

export function PeriodStepper({ period, range, onChange, children }: PeriodStepperProps) {
  const { t } = useTranslation();
  const isLatest = range.to >= useToday();
  return (
    <Row>
      <IconButton
        icon="chevron_left"
        tone="text"
        label={t('common.earlier')}
        onPress={() => onChange(periodBefore(period, range))}
      />
      <Row fills wraps gap="xs" style={styles.title}>
        <Text variant="strong">{formatPeriod(period, range)}</Text>
        {children}
      </Row>
      <IconButton
        icon="chevron_right"
        tone="text"
        label={t('common.later')}
        isDisabled={isLatest}
        onPress={() => onChange(periodAfter(period, range))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ title: { justifyContent: 'center', paddingVertical: SPACE.xs } });
