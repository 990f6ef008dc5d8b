import { createStore, type StoreApi } from 'zustand';

import { logError } from '@/lib/device/error-log';
import type { KeyValueStore } from '@/lib/device/services';

import type { Language } from './translator';

const LANGUAGE_KEY = 'language';

interface LanguageState {
  language: Language;
  isLoaded: boolean;
  setLanguage: (language: Language) => void;
}

export type LanguageStore = StoreApi<LanguageState>;

function resolveLanguage(languageCode: string | null): Language {
  return languageCode === 'en' ? 'en' : 'es';
}

export function createLanguageStore(
  preferences: KeyValueStore,
  deviceLanguageCode: string | null,
): LanguageStore {
  const store = createStore<LanguageState>((set) => ({
    language: resolveLanguage(deviceLanguageCode),
    isLoaded: false,
    setLanguage: (language) => {
      set({ language });
      preferences.setItem(LANGUAGE_KEY, language).catch(logError);
    },
  }));

  preferences
    .getItem(LANGUAGE_KEY)
    .then((storedCode) => {
      store.setState({ language: resolveLanguage(storedCode ?? deviceLanguageCode) });
    })
    .catch(logError)
    .finally(() => store.setState({ isLoaded: true }));

  return store;
}
