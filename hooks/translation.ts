import { useStore } from 'zustand';

import { useLanguageStore } from '@/context/language';
import { translators, type Translator } from '@/lib/i18n/translator';

export function useTranslation(): Translator {
  return useStore(useLanguageStore(), (state) => translators[state.language]);
}
