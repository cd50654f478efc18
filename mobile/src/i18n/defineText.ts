// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { LANGUAGES } from '@apt/contract/vocabulary';
import i18next from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { usePreferences } from '@/store/preferences';

i18next.on('languageChanged', (language) => {
  if (Platform.OS === 'web') document.documentElement.lang = language;
});
void i18next.use(initReactI18next).init({
  lng: usePreferences.getState().language,
  resources: {},
  keySeparator: false,
  saveMissing: true,
  missingKeyHandler: (_languages, namespace, key) => console.error(`No text for ${namespace}:${key}`),
  // React escapes what it renders.
  interpolation: { escapeValue: false },
});
usePreferences.subscribe(({ language }) => {
  if (language !== i18next.language) void i18next.changeLanguage(language);
});

export type Translate<Key extends string> = (key: Key, values?: Record<string, string | number>) => string;

interface Texts<Key extends string> {
  ko: Record<Key, string>;
  /** A key with `_one` after it is used when `count` is 1. */
  en: NoInfer<Record<Key, string> & Partial<Record<`${Key}_one`, string>>>;
}

/** Registers a feature's text and gives its hook. Outside a component, call the hook's `now`. */
export function defineText<Key extends string>(namespace: string, texts: Texts<Key>) {
  for (const language of LANGUAGES) i18next.addResourceBundle(language, namespace, texts[language]);
  const useText = () => useTranslation(namespace).t as Translate<Key>;
  return Object.assign(useText, { now: i18next.getFixedT(null, namespace) as Translate<Key> });
}
