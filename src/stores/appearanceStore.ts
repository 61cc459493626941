import { create } from 'zustand';
import { DEFAULT_SETTINGS, type Settings } from '@domain/settings';

type Appearance = Pick<Settings, 'theme' | 'currencySymbol'>;

/** Follows the signed-in user's settings, which the journal stores and syncs. */
export const useAppearanceStore = create<Appearance>(() => ({
  theme: DEFAULT_SETTINGS.theme,
  currencySymbol: DEFAULT_SETTINGS.currencySymbol,
}));
