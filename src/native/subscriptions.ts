import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { CrashReporter } from '@/lib/ports';
import { useAppearanceStore } from '@/stores/appearanceStore';
import { useSessionStore } from '@/stores/sessionStore';
import { THEMES } from '@/theme';
import { deleteCachedFiles } from './files';

/** Makes system dialogs and the root view follow the app's theme rather than the phone's dark mode. */
export function syncSystemAppearance(): void {
  applyTheme();
  useAppearanceStore.subscribe(applyTheme);
}

/** Imported and exported files contain trades, which must not outlast the session. */
export function deleteCachedFilesOnSignOut(crashes: CrashReporter): void {
  useSessionStore.subscribe(({ phase }) => {
    if (phase !== 'signedOut') return;
    try {
      deleteCachedFiles();
    } catch (error) {
      // A listener that throws would keep the store from notifying the screens.
      crashes.report(error, 'storage');
    }
  });
}

function applyTheme(): void {
  const { scheme, colors } = THEMES[useAppearanceStore.getState().theme];
  Appearance.setColorScheme(scheme);
  void setBackgroundColorAsync(colors.background);
}
