import { queryDatabase } from './support/database';
import { buildCredit } from './support/factories';
import { expect, test } from './support/fixtures';
import { assignRoute } from './support/routes';

test.beforeEach(({ app, team }) => app.signIn(team.collector));

test('locks on a cold start', async ({ page }) => {
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Aldaba está bloqueada' })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('restores a form that was locked after 6 min in the background', async ({
  app,
  page,
  team,
}) => {
  const field = page.getByLabel('Contraseña nueva', { exact: true });
  await page.getByRole('tab', { name: 'Perfil' }).click();
  await page.getByRole('button', { name: 'Cambiar contraseña' }).click();
  await field.fill('half-typed');

  await app.setDevice({ lifecycleState: 'background' });
  await page.clock.setSystemTime(Date.now() + 6 * 60_000);
  await app.setDevice({ lifecycleState: 'active' });
  await expect(field).toBeHidden();
  await app.submitPassword(team.collector.password);

  await expect(field).toBeVisible();
  await expect(field).toHaveValue('half-typed');
});

test('unlocks with biometrics once the offer is accepted', async ({ app, page, team }) => {
  await app.setDevice({ isBiometricAvailable: true });
  await page.reload();
  await app.submitPassword(team.collector.password);
  await page.getByRole('button', { name: 'Activar' }).click();
  await page.getByRole('tab', { name: 'Ruta' }).waitFor();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Ruta' })).toBeVisible();
});

test('locks an account that the server has disabled', async ({ app, page, team }) => {
  await assignRoute(team.collector, [buildCredit()]);
  await app.downloadRoute();
  await queryDatabase('update users set active = false where id = $1', [team.collector.id]);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Cuenta desactivada' })).toBeVisible();
});
