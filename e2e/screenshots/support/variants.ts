import type { Language } from '@/lib/i18n/translator';

export interface Variant {
  /** The Playwright project, and the output directory under screenshots/. */
  name: string;
  language: Language;
  viewport: { width: number; height: number };
  /** The heights of the status bar and the home bar. */
  insets: { top: number; bottom: number };
  textScale: number;
  /** Uses 60-character names and the largest amount. */
  hasExtremeData: boolean;
}

export const DEFAULT_VARIANT: Variant = {
  name: '390x844',
  language: 'es',
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  textScale: 1,
  hasExtremeData: false,
};

const SMALL_VARIANT: Variant = {
  ...DEFAULT_VARIANT,
  name: '320x568',
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
  hasExtremeData: true,
};

const LARGE_TEXT_VARIANT: Variant = { ...SMALL_VARIANT, name: '320x568-text130', textScale: 1.3 };

const LANGUAGES: Language[] = ['es', 'en'];

export const VARIANTS = LANGUAGES.flatMap((language) =>
  [DEFAULT_VARIANT, SMALL_VARIANT, LARGE_TEXT_VARIANT].map((variant) => ({
    ...variant,
    name: `${language}-${variant.name}`,
    language,
  })),
);
