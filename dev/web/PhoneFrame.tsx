import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSessionStore } from '@/stores/sessionStore';
import { SignInBanner } from './SignInBanner';

const MAX_PHONE_WIDTH = 430;
const HAS_TEST_LOGINS = process.env.EXPO_PUBLIC_API_URL !== undefined;

/** Limits the app to a phone's width in a wide browser window. */
export function PhoneFrame({ children }: { children: ReactNode }) {
  const isSignedOut = useSessionStore((state) => state.phase === 'signedOut');
  return (
    <View style={styles.window}>
      <View style={styles.phone}>
        {HAS_TEST_LOGINS && isSignedOut && <SignInBanner />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: '#07060a' },
  phone: { flex: 1, width: '100%', maxWidth: MAX_PHONE_WIDTH, overflow: 'hidden' },
});
