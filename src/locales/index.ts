import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { ThemeName } from '@domain/settings';
import { formatNumber } from '@/lib/numbers';
import { useAppearanceStore } from '@/stores/appearanceStore';
import { en } from './en';
import { inTermsOf } from './terms';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each theme is a dialect of English. */
export const LANGUAGES: Record<ThemeName, string> = { trader: 'en', adventurer: 'en-x-quest' };

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: LANGUAGES[useAppearanceStore.getState().theme],
  resources: {
    [LANGUAGES.trader]: { translation: inTermsOf('trader', en) },
    [LANGUAGES.adventurer]: { translation: inTermsOf('adventurer', en) },
  },
  initAsync: false,
  // React Native draws text as text, so there is nothing to escape.
  interpolation: { escapeValue: false },
});

// `{{count, number}}` groups digits with the device's separators, as amounts do.
i18n.services.formatter?.add('number', (value: number) => formatNumber(String(value)));

useAppearanceStore.subscribe(({ theme }) => void i18n.changeLanguage(LANGUAGES[theme]));
