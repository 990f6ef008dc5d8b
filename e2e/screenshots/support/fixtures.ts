import { test as baseTest } from '@/e2e/support/fixtures';

import { installTextScale } from './page-scripts';
import { createScenario, NEARBY_POINT, type Scenario } from './scenario';
import { ScreenDriver } from './screen-driver';
import { DEFAULT_VARIANT, type Variant } from './variants';

const LANGUAGE_NAMES = { es: 'Español', en: 'English' };

// Paper's text field requests the native animation driver, which only a phone has.
const NATIVE_DRIVER_WARNING = '`useNativeDriver` is not supported';

/** What a release build logs for a failure that it handles: the error's name alone. */
export const LOGGED_ERROR_PATTERN = /^\w*Error$/;

interface Fixtures {
  variant: Variant;
  scenario: Scenario;
  /** The app at the sign-in screen, in the variant's language and with its safe area. */
  driver: ScreenDriver;
}

export const test = baseTest.extend<Fixtures>({
  variant: [DEFAULT_VARIANT, { option: true }],

  async scenario({ team, variant }, provide) {
    await provide(await createScenario(team, variant.hasExtremeData));
  },

  async page({ page, pageErrors, variant }, provide) {
    const session = await page.context().newCDPSession(page);

    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });
    page.on('console', (message) => {
      if (message.type() === 'warning' && !message.text().includes(NATIVE_DRIVER_WARNING)) {
        pageErrors.push(message.text());
      }
    });

    if (variant.textScale !== 1) {
      await page.addInitScript(installTextScale, variant.textScale);
    }

    await provide(page);
  },

  async driver({ app, variant }, provide) {
    await app.page.getByRole('radio', { name: LANGUAGE_NAMES[variant.language] }).click();
    await app.setDevice({ position: NEARBY_POINT });

    await provide(new ScreenDriver(app.page, variant));
  },
});
