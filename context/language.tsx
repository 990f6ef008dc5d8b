import { createContext, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { createLanguageStore, type LanguageStore } from '@/lib/i18n/language-store';

import { useRequiredContext } from './required-context';
import { useServices } from './services';

const LanguageContext = createContext<LanguageStore | null>(null);

/** Renders `children` once the stored language is read, so that no text changes after launch. */
export function LanguageProvider({ children }: { children: ReactNode }) {
  const { preferences, system } = useServices();
  const [store] = useState(() => createLanguageStore(preferences, system.getLanguageCode()));
  const isLoaded = useStore(store, (state) => state.isLoaded);

  return <LanguageContext value={store}>{isLoaded && children}</LanguageContext>;
}

export function useLanguageStore(): LanguageStore {
  return useRequiredContext(LanguageContext, 'LanguageContext');
}
