import { useStore } from 'zustand';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLanguageStore } from '@/context/language';
import { useTranslation } from '@/hooks/translation';

// Each language is named in itself, so the labels are not translated.
const LANGUAGE_OPTIONS = [
  { value: 'es', label: 'Español' },
  { value: 'en', label: 'English' },
] as const;

export function LanguageToggle() {
  const { t } = useTranslation();
  const { language, setLanguage } = useStore(useLanguageStore());

  return (
    <SegmentedControl
      label={t('auth.language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={setLanguage}
    />
  );
}
