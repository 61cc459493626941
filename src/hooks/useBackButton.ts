import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button while `onBack` is given. Whatever mounted last is asked first. */
export function useBackButton(onBack: (() => void) | null): void {
  const onPress = useEffectEvent(() => {
    onBack?.();
    return onBack !== null;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => onPress());
    return () => subscription.remove();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- An effect event is not a dependency.
  }, []);
}
