import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { ROUND, themedStyles } from '@/theme';

interface MeterProps {
  label: string;
  value: number;
  max: number;
}

/** A bar that glides to its value. Reanimated skips the glide when the phone asks for reduced motion. */
export function Meter({ label, value, max }: MeterProps) {
  const styles = useStyles();
  const percent = useSharedValue(0);
  const width = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));

  useEffect(() => {
    percent.set(withTiming(max > 0 ? Math.min(value / max, 1) * 100 : 0, { duration: 500 }));
  }, [percent, value, max]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}
    >
      <Animated.View style={[styles.bar, width]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { height: 8, borderRadius: ROUND, backgroundColor: colors.field, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: ROUND, backgroundColor: colors.primary },
}));
