import { View } from 'react-native';
import { ROUND, SPACE, themedStyles } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToggleProps<T extends string> {
  label: string;
  options: readonly T[];
  value: T;
  nameOf(option: T): string;
  onChange(option: NoInfer<T>): void;
}

/** A pill that holds a few choices, of which one is on. */
export function Toggle<T extends string>({ label, options, value, nameOf, onChange }: ToggleProps<T>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => option !== value && onChange(option)}
          style={styles.option}
        >
          <View style={[styles.pill, option === value && styles.chosen]}>
            <Text
              variant="label"
              tone={option === value ? 'onPrimary' : 'text'}
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {nameOf(option)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: SPACE.xs,
    borderRadius: ROUND,
    backgroundColor: colors.field,
  },
  option: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACE.xs },
  pill: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACE.md, borderRadius: ROUND },
  chosen: { backgroundColor: colors.primary },
}));
