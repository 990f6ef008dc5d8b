import { queryDatabase } from './support/database';
import { expect, test } from './support/fixtures';

const HOUR_MS = 3_600_000;

test('opens the route tab after a collector signs in', async ({ app, page, team }) => {
  await app.signIn(team.collector);

  await expect(page.getByRole('tab', { name: 'Ruta', selected: true })).toBeVisible();
});

test('reports wrong credentials', async ({ app, page, team }) => {
  await app.submitSignIn({ ...team.collector, password: 'another-password' });

  await expect(page.getByRole('alert')).toContainText('Correo o contraseña incorrectos');
});

test('reports a disabled account', async ({ app, page, team }) => {
  await queryDatabase('update users set active = false where id = $1', [team.collector.id]);

  await app.submitSignIn(team.collector);

  await expect(page.getByRole('alert')).toContainText('Cuenta desactivada');
});

test('reports no connection, in English, when no session is cached', async ({
  app,
  page,
  team,
}) => {
  await page.getByRole('radio', { name: 'English' }).click();
  await app.setDevice({ isOnline: false });

  await app.submitSignIn(team.collector);

  await expect(page.getByRole('alert')).toContainText(
    'No connection (offline sign-in only if a session was cached within 72 h)',
  );
});

test.describe('offline sign-in', () => {
  test.beforeEach(async ({ app, page, team }) => {
    await app.signIn(team.collector);
    await app.setDevice({ isOnline: false });
    await page.reload();
    await page.getByRole('button', { name: 'Usar otra cuenta' }).click();
  });

  test('is accepted 71 h after the online one', async ({ app, page, team }) => {
    await page.clock.setSystemTime(Date.now() + 71 * HOUR_MS);

    await app.submitSignIn(team.collector);

    await expect(page.getByText('Entraste sin conexión')).toBeVisible();
  });

  test('is refused 73 h after the online one', async ({ app, page, team }) => {
    await page.clock.setSystemTime(Date.now() + 73 * HOUR_MS);

    await app.submitSignIn(team.collector);

    await expect(page.getByRole('alert')).toContainText('Sin conexión');
  });
});
