import path from 'node:path';

import { expect, type Locator, type Page, type Route } from '@playwright/test';

import { listSeriousViolations } from '@/e2e/support/accessibility';
import { AppDriver } from '@/e2e/support/app-driver';
import { getRunAddresses } from '@/e2e/support/run-addresses';
import type { TestUser } from '@/e2e/support/users';
import { translators, type MessageKey, type Translator } from '@/lib/i18n/translator';

import { scrollListsToEnd } from './page-scripts';
import type { Scenario } from './scenario';
import type { Variant } from './variants';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');

// Covers image decoding and the animations that run in JavaScript, which emit no event.
const RENDER_DELAY_MS = 300;

type Message = Parameters<Translator['t']>;

/** Drives the app by message key, so that one script serves both languages. */
export class ScreenDriver extends AppDriver {
  readonly t: Translator['t'];

  constructor(
    page: Page,
    private readonly variant: Variant,
  ) {
    super(page);
    this.t = translators[variant.language].t;
  }

  findText(text: string): Locator {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  /** Prefers the last match, which is the one in an open sheet. */
  async pressButton(...message: Message): Promise<void> {
    await this.page
      .getByRole('button', { name: this.t(...message) })
      .last()
      .click();
  }

  async selectTab(key: MessageKey): Promise<void> {
    await this.page
      .getByRole('tab', { name: this.t(key) })
      .last()
      .click();
  }

  async selectRadio(key: MessageKey): Promise<void> {
    await this.page
      .getByRole('radio', { name: this.t(key) })
      .first()
      .click();
  }

  async fillField(key: MessageKey, text: string): Promise<void> {
    const field = this.page.getByRole('textbox', { name: this.t(key), exact: true });

    await field.fill(text);
    await field.blur();
  }

  /** Selects day 1 of an adjacent month in the open calendar. */
  async selectMonthStart(month: 'prev' | 'next'): Promise<void> {
    await this.page.getByTestId(`react-native-paper-dates-${month}-month`).click();
    await this.page.getByRole('button', { name: '1', exact: true }).click();
  }

  async openRoute({ collector }: Scenario): Promise<void> {
    await this.signIn(collector);
    await this.downloadRoute();
  }

  async openCredit(scenario: Scenario, credit = scenario.credit): Promise<void> {
    await this.openRoute(scenario);
    await this.findText(credit.borrowerName).click();
  }

  /** Starts the app from a deep link to `pathname`, and unlocks it. */
  async openLink(pathname: string, user: TestUser): Promise<void> {
    await this.page.goto(getRunAddresses().previewUrl + pathname);
    await this.submitPassword(user.password);
  }

  /** Without `handleRequest`, the requests to `pathname` never get a response. */
  async interceptApi(pathname: string, handleRequest?: (route: Route) => Promise<void>) {
    await this.page.route(`${getRunAddresses().apiUrl}${pathname}*`, (route) =>
      handleRequest?.(route),
    );
  }

  /** Saves the screen as `name` once `content` is visible, and checks it with axe. */
  async captureScreen(name: string, content: MessageKey | Locator): Promise<void> {
    await (typeof content === 'string' ? this.findText(this.t(content)) : content).waitFor();
    await this.saveScreenshot(name);

    expect.soft(await listSeriousViolations(this.page), `axe violations in ${name}`).toEqual([]);
  }

  async captureToast(name: string, ...message: Message): Promise<void> {
    const toast = this.page.getByRole('status').filter({ hasText: this.t(...message) });

    await this.captureScreen(name, toast);
    await toast.waitFor({ state: 'hidden' });
  }

  async captureScrollEnd(name: string): Promise<void> {
    await this.page.evaluate(scrollListsToEnd);
    await this.saveScreenshot(name);
  }

  private async saveScreenshot(name: string): Promise<void> {
    await this.page.waitForTimeout(RENDER_DELAY_MS);
    await this.page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, this.variant.name, `${name}.png`),
    });
  }
}
