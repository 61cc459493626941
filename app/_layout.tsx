import { Stack } from 'expo-router';
import { AppShell } from '@/components/shell/AppShell';
import { useSessionStore } from '@/stores/sessionStore';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

const SIGNED_IN_ROUTES = [
  '(tabs)',
  'trade/new',
  'trade/[id]/index',
  'trade/[id]/edit',
  'trade/[id]/regroup',
  'review/[period]/[start]',
  'insights/index',
  'insights/trades',
  'conflicts',
  'settings',
  'import',
  'export',
];

export default function RootLayout() {
  const isSignedIn = useSessionStore((state) => state.phase === 'signedIn');
  return (
    <AppShell>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn}>
          {SIGNED_IN_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)/sign-in" />
        </Stack.Protected>
      </Stack>
    </AppShell>
  );
}
