import { importCredits, importRoutes } from '@/dev/backend/imports';

import type { AppDriver } from './support/app-driver';
import { buildCredit } from './support/factories';
import { expect, test } from './support/fixtures';
import { getRunAddresses } from './support/run-addresses';
import { openVisit, queryProcedures, saveProcedure, startProcedure } from './support/visit-steps';

async function recordOfflineAbsenceWithTwoPhotos(app: AppDriver) {
  const { page } = app;
  await app.setDevice({ isOnline: false });
  await startProcedure(page, 'Ausente');

  await page.getByRole('button', { name: 'Tomar fotos' }).click();
  await page.getByRole('button', { name: 'Tomar foto', exact: true }).click();
  await expect(page.getByText('1 de 10', { exact: true })).toBeVisible();
  await page.getByRole('radio', { name: 'Entorno' }).click();
  await page.getByRole('button', { name: 'Tomar foto', exact: true }).click();
  await expect(page.getByText('2 de 10', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Volver' }).click();

  await saveProcedure(page);
}

test('acceptance check 2: an offline procedure and its photos wait in the queue', async ({
  app,
  page,
  team,
}) => {
  const credit = buildCredit();
  await openVisit(app, team.collector, credit);

  await recordOfflineAbsenceWithTwoPhotos(app);

  await expect(page.getByText('Visitada', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Volver' }).click();
  await page.getByRole('tab', { name: 'Envíos' }).click();
  await expect(page.getByText('Gestión: Ausente')).toBeVisible();
  await expect(page.getByText(/^Foto de/)).toHaveText(['Foto de fachada', 'Foto de entorno']);
  await expect(page.getByText('Por enviar', { exact: true }).filter({ visible: true })).toHaveCount(
    3,
  );
  expect(await queryProcedures(credit)).toEqual([]);
});

test('acceptance check 3: every item syncs within a minute of reconnecting', async ({
  app,
  page,
  team,
}) => {
  const credit = buildCredit();
  await openVisit(app, team.collector, credit);
  await recordOfflineAbsenceWithTwoPhotos(app);

  await app.setDevice({ isOnline: true });

  await expect
    .poll(() => queryProcedures(credit), { timeout: 60_000 })
    .toMatchObject([{ outcome: 'absent', photo_tags: ['facade', 'surroundings'] }]);
  await page.getByRole('tab', { name: 'Historial' }).click();
  await expect(page.getByText('Ausente', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Volver' }).click();
  await page.getByRole('tab', { name: 'Envíos' }).click();
  await expect(page.getByText('Enviado', { exact: true })).toHaveCount(3);
});

test('a procedure saved offline on a route from a CSV file reaches PostgreSQL once', async ({
  app,
  page,
  team,
}) => {
  const { databaseUrl } = getRunAddresses();
  const credit = buildCredit();
  await importCredits(databaseUrl, [credit]);
  await importRoutes(databaseUrl, [
    { date: team.today, collectorEmail: team.collector.email, creditId: credit.id },
  ]);
  await app.signIn(team.collector);
  await app.downloadRoute();

  await app.setDevice({ isOnline: false });
  await page.getByText(credit.borrowerName).click();
  await startProcedure(page, 'Contacto');
  await page.getByLabel('Observaciones').fill('Regresa el lunes.');
  await saveProcedure(page);
  await page.getByRole('tab', { name: 'Historial' }).click();
  await expect(page.getByText('Por enviar', { exact: true })).toBeVisible();
  await app.setDevice({ isOnline: true });

  await expect(page.getByText(/^(Por enviar|Enviando)$/)).toBeHidden();
  await expect(page.getByText('Regresa el lunes.')).toBeVisible();
  expect(await queryProcedures(credit)).toMatchObject([
    { outcome: 'contact', notes: 'Regresa el lunes.', review_flags: [] },
  ]);
});
