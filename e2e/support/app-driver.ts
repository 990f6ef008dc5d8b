import { expect, type Page } from '@playwright/test';

import type { FakeDeviceSettings } from '@/dev/fakes/device';
import type { LoginRequest } from '@/lib/api/generated';

/** The steps that most tests share, on one simulated phone, in either language. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Sets the network, the GPS, the permissions or any other condition of the fake device. */
  async setDevice(settings: Partial<FakeDeviceSettings>): Promise<void> {
    await this.page.evaluate((state) => window.fakeDevice.setState(state), settings);
  }

  getDeviceState() {
    return this.page.evaluate(() => window.fakeDevice.getState());
  }

  async submitSignIn({ email, password }: LoginRequest): Promise<void> {
    await this.page.getByLabel(/^(Correo|Email)$/).fill(email);
    await this.page.getByLabel(/^(Contraseña|Password)$/).fill(password);
    await this.page.getByRole('button', { name: /^(Entrar|Sign in)$/ }).click();
  }

  async signIn(request: LoginRequest): Promise<void> {
    await this.submitSignIn(request);

    await expect(this.page.getByRole('tab', { name: /Perfil|Profile/ })).toBeVisible();
  }

  /** Submits the password of the lock screen, or of an expired session. */
  async submitPassword(password: string): Promise<void> {
    await this.page.getByLabel(/^(Contraseña|Password)$/).fill(password);
    await this.page.keyboard.press('Enter');
  }

  /** The day's first download, from the empty Route screen. */
  async downloadRoute(): Promise<void> {
    const emptyState = this.page.getByText(/No hay ruta descargada|No route downloaded/);

    await expect(emptyState).toBeVisible();
    await this.page.getByRole('button', { name: /Descargar ruta|Download route/ }).click();
    await expect(emptyState).toBeHidden();
  }
}
