import { useSegments } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/theme';
import { Reward } from './Reward';
import { Toast } from './Toast';

const TAB_BAR_OFFSET = 96;

/** Stacks the XP reward and the toast at the bottom of the screen, above the tab bar if there is one. */
export function Notifications() {
  const hasTabBar = useSegments()[0] === '(tabs)';
  const bottom = useSafeAreaInsets().bottom + (hasTabBar ? TAB_BAR_OFFSET : SPACE.lg);
  return (
    <View style={[styles.stack, { bottom }]}>
      <Reward />
      <Toast />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { position: 'absolute', left: SPACE.lg, right: SPACE.lg, gap: SPACE.sm, pointerEvents: 'box-none' },
});
