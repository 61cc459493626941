import { act, render, screen } from '@testing-library/react-native';
import Animated, { getAnimatedStyle, ReducedMotionConfig, ReduceMotion } from 'react-native-reanimated';
import { Meter } from '@/components/common';
import { Reward } from '@/components/shell/Reward';
import '@/locales';
import { useOverlayStore } from '@/stores/overlayStore';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.useFakeTimers();
// ReducedMotionConfig warns that it overrides the system setting.
jest.spyOn(console, 'warn').mockImplementation();

/** Returns the XP bar's width in percent, 50 ms after it mounts at 80 of 100. */
function getEarlyBarWidth(mode) {
  render(
    <>
      <ReducedMotionConfig mode={mode} />
      <Meter label="XP" value={80} max={100} />
    </>,
  );
  act(() => jest.advanceTimersByTime(50));
  const bar = screen.UNSAFE_getByType(Animated.View).findByType('View');
  return parseFloat(getAnimatedStyle(bar).width);
}

test('the XP bar animates to its value', () => {
  const width = getEarlyBarWidth(ReduceMotion.Never);

  expect(width).toBeGreaterThan(0);
  expect(width).toBeLessThan(80);
});

test('with reduced motion the XP bar shows its value at once', () => {
  expect(getEarlyBarWidth(ReduceMotion.Always)).toBe(80);
});

test("the XP reward's entering animation follows the system's reduced motion setting", () => {
  useOverlayStore.setState({ reward: { xp: 10, level: null } });
  render(<Reward />);

  expect(screen.UNSAFE_getByType(Animated.View).props.entering.createInstance().getReduceMotion()).toBe(
    ReduceMotion.System,
  );
});
