import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, ThemeProvider } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { oncePer } from '@domain/memo';
import { Column, LoadFailure, Screen } from '@/components/common';
import { useRuntime } from '@/hooks/useRuntime';
import { useOverlayStore } from '@/stores/overlayStore';
import { useSessionStore } from '@/stores/sessionStore';
import { FONT_FILES, useTheme } from '@/theme';
import { Dialog } from './Dialog';
import { Notifications } from './Notifications';

/** What surrounds every screen. The splash stays until the fonts and the user's theme are known. */
export function AppShell({ children }: { children: ReactNode }) {
  const { account } = useRuntime();
  const { scheme, colors } = useTheme();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const phase = useSessionStore((state) => state.phase);
  const isCovered = useOverlayStore((overlays) => overlays.openSheets > 0);
  const isReady = (hasFonts || fontError !== null) && phase !== 'starting';

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <BottomSheetModalProvider>
          {/* Not collapsable: Fabric would otherwise reparent the screen stack whenever aria-hidden changes. */}
          <Column fills collapsable={false} aria-hidden={isCovered}>
            <ThemeProvider value={navigationTheme(colors)}>
              {phase === 'failed' ? (
                <Screen>
                  <LoadFailure onRetry={() => void account.restore()} />
                </Screen>
              ) : (
                children
              )}
            </ThemeProvider>
            <Notifications />
          </Column>
        </BottomSheetModalProvider>
        <Dialog />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** The navigator shows only its background, between two screens. */
const navigationTheme = oncePer(({ background }: { background: string }) => ({
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background },
}));
