import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SkippedRow } from '@domain/import/problems';
import { Column, Text } from '@/components/common';
import { SPACE } from '@/theme';
import { skipText } from './wording';

export function SkippedLine({ row, excerpt }: { row: SkippedRow; excerpt: string | undefined }) {
  const { t } = useTranslation();
  const hasOwnExplanation = row.column !== undefined || row.quantity !== undefined;
  return (
    <Column accessible style={styles.row}>
      <Text variant="strong">{t('transfer.import.preview.line', { line: row.line })}</Text>
      {hasOwnExplanation && <Text>{skipText(t, row)}</Text>}
      {!!excerpt && (
        <Text variant="caption" numberOfLines={2}>
          {excerpt}
        </Text>
      )}
    </Column>
  );
}

/** The reason that all the lines of a group share. */
export function SkipExplanation({ row }: { row: SkippedRow }) {
  const { t } = useTranslation();
  return <Text style={styles.row}>{skipText(t, row)}</Text>;
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.sm, paddingHorizontal: SPACE.xs } });
