import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/theme';
import { Column } from './Layout';
import { Text } from './Text';

export function Section({ title, note, children }: { title: string; note?: string; children?: ReactNode }) {
  return (
    <Column gap="sm" style={styles.section}>
      <Column>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {note !== undefined && <Text variant="caption">{note}</Text>}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: SPACE.xs } });
