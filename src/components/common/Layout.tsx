import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the room that its siblings leave. */
  fills?: boolean;
}

interface RowProps extends ColumnProps {
  /** Pushes the children to the two ends. */
  spreads?: boolean;
  wraps?: boolean;
  align?: 'center' | 'flex-start' | 'stretch' | 'baseline';
}

export function Column({ gap, fills, style, ...rest }: ColumnProps) {
  return <View {...rest} style={[gap && { gap: SPACE[gap] }, fills && styles.fills, style]} />;
}

export function Row({ gap = 'sm', spreads, wraps, align = 'center', style, ...rest }: RowProps) {
  return (
    <Column
      {...rest}
      gap={gap}
      style={[styles.row, { alignItems: align }, spreads && styles.spreads, wraps && styles.wraps, style]}
    />
  );
}

const styles = StyleSheet.create({
  fills: { flex: 1 },
  row: { flexDirection: 'row' },
  spreads: { justifyContent: 'space-between' },
  wraps: { flexWrap: 'wrap' },
});
