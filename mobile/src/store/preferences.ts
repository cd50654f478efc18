import type { Language } from '@apt/contract/vocabulary';
import { getLocales } from 'expo-localization';
import { createDeviceStore } from './deviceStore';

export interface Preferences {
  language: Language;
  theme: 'system' | 'light' | 'dark';
}

export const usePreferences = createDeviceStore<Preferences>('preferences', {
  language: getLocales()[0]?.languageCode === 'ko' ? 'ko' : 'en',
  theme: 'system',
});
