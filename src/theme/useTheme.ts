import { StyleSheet } from 'react-native';
import { oncePer } from '@domain/memo';
import { useAppearanceStore } from '@/stores/appearanceStore';
import { THEMES, type Theme } from './themes';

export function useTheme(): Theme {
  return THEMES[useAppearanceStore((state) => state.theme)];
}

/** Declares a component's styles and gives the hook that reads them. Each theme's sheet is built once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T): () => T {
  const sheetFor = oncePer((theme: Theme) => StyleSheet.create(build(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
