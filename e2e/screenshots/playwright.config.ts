import { defineConfig } from '@playwright/test';

import baseConfig from '@/playwright.config';

import { VARIANTS, type Variant } from './support/variants';

export default defineConfig<{ variant: Variant }>({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.capture.ts',
  timeout: 300_000,
  projects: VARIANTS.map((variant) => ({
    name: variant.name,
    use: { variant, viewport: variant.viewport, contextOptions: { reducedMotion: 'reduce' } },
  })),
});
