import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, type Tone } from '@/theme';
import { Text } from './Text';

interface StatProps {
  label: string;
  value: string;
  tone?: Tone;
  note?: string;
}

/** A small label over one figure. */
export function Stat(props: StatProps & { isHalfWidth?: boolean }) {
  const { label, value, tone, note, isHalfWidth } = props;
  return (
    <View {...getAccessibilityProps(props)} style={[styles.stat, isHalfWidth && styles.halfWidth]}>
      <Text variant="caption">{label}</Text>
      <Text variant="figure" tone={tone}>
        {value}
      </Text>
      {note !== undefined && <Text variant="caption">{note}</Text>}
    </View>
  );
}

export function Stats({ children }: { children: ReactNode }) {
  return <View style={styles.stats}>{children}</View>;
}

/** A label at the left and its figure at the right. */
export function Fact(props: StatProps) {
  const { label, value, tone, note } = props;
  return (
    <View {...getAccessibilityProps(props)}>
      <View style={styles.fact}>
        <Text style={styles.factLabel}>{label}</Text>
        <Text variant="amount" tone={tone}>
          {value}
        </Text>
      </View>
      {note !== undefined && <Text variant="caption">{note}</Text>}
    </View>
  );
}

function getAccessibilityProps({ label, value, note }: StatProps) {
  return {
    accessible: true,
    role: 'group',
    'aria-label': `${label}: ${value}${note ? `, ${note}` : ''}`,
  } as const;
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: SPACE.sm },
  stat: { flexGrow: 1, maxWidth: '100%' },
  halfWidth: { flexGrow: 0, minWidth: '45%' },
  fact: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md },
  factLabel: { flexGrow: 1, flexBasis: 140 },
});
