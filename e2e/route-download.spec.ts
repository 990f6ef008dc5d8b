import { offsetPoint } from '@/dev/demo/addresses';
import { DEFAULT_SETTINGS } from '@/dev/fakes/device';

import { buildCredit } from './support/factories';
import { expect, test } from './support/fixtures';
import { assignRoute } from './support/routes';
import { openVisit, saveProcedure, startProcedure } from './support/visit-steps';

test('acceptance check 1: a download lists every visit as pending and pins it on the map', async ({
  app,
  page,
  team,
}) => {
  await assignRoute(team.collector, [
    buildCredit({ borrowerName: 'Lucía Herrera' }),
    buildCredit({
      borrowerName: 'Ramón Ibáñez',
      point: offsetPoint(DEFAULT_SETTINGS.position, 400, 200),
    }),
  ]);
  await app.signIn(team.collector);

  await app.downloadRoute();

  await page.getByRole('tab', { name: 'Todas 2' }).click();
  await expect(page.getByRole('button', { name: 'días de atraso' })).toHaveText([
    /Lucía Herrera.*Pendiente/,
    /Ramón Ibáñez.*Pendiente/,
  ]);
  await page.getByRole('tab', { name: 'Mapa' }).click();
  await expect(page.getByLabel('Visita 1: Lucía Herrera, Pendiente')).toBeInViewport();
  await expect(page.getByLabel('Visita 2: Ramón Ibáñez, Pendiente')).toBeInViewport();
});

test('acceptance check 11: a download asks to sync an unsynced procedure first', async ({
  app,
  page,
  team,
}) => {
  await openVisit(app, team.collector, buildCredit());
  await app.setDevice({ isOnline: false });
  await startProcedure(page, 'Ausente');
  await saveProcedure(page);
  await page.getByRole('button', { name: 'Volver' }).click();

  await page.getByRole('button', { name: 'Descargar ruta' }).click();

  await expect(page.getByRole('dialog', { name: 'Primero envía tus gestiones' })).toBeVisible();
});
