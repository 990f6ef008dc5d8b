import type { Page } from '@playwright/test';

import { buildCredit } from './support/factories';
import { expect, test } from './support/fixtures';
import { postProcedure } from './support/procedures';
import { assignRoute } from './support/routes';
import { getRunAddresses } from './support/run-addresses';
import { openVisit, queryProcedures, saveProcedure, startProcedure } from './support/visit-steps';

const BORROWER_NAME = 'Ramón Ibáñez Ortega';

async function selectColleague(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Mariana Robles/ }).click();
  await page.getByRole('button', { name: `Reasignar visita: ${BORROWER_NAME}` }).click();
  await page.getByRole('radio', { name: 'Diego Paredes' }).click();
}

async function reassignToColleague(page: Page): Promise<void> {
  await selectColleague(page);
  await page.getByRole('button', { name: 'Reasignar a Diego Paredes' }).click();
  await expect(page.getByText('No quedan visitas pendientes')).toBeVisible();
}

test('acceptance check 12: after the next sync, the original collector sees the visit as reassigned', async ({
  app,
  page,
  secondApp,
  team,
}) => {
  await assignRoute(team.collector, [buildCredit({ borrowerName: BORROWER_NAME })]);
  await app.signIn(team.collector);
  await app.downloadRoute();
  await app.setDevice({ lifecycleState: 'background' });
  await secondApp.signIn(team.supervisor);

  await reassignToColleague(secondApp.page);
  await app.setDevice({ lifecycleState: 'active' });

  await expect(
    page.getByText(`La visita a ${BORROWER_NAME} se reasignó a otro gestor.`),
  ).toBeVisible();
  await page.getByRole('tab', { name: 'Todas' }).click();
  await expect(page.getByRole('button', { name: BORROWER_NAME })).toContainText('Reasignada');
});

test('the new collector receives the visit with its credit while holding unsynced work', async ({
  app,
  page,
  secondApp,
  team,
}) => {
  const ownCredit = buildCredit();
  const movedCredit = buildCredit({ borrowerName: BORROWER_NAME, productName: 'Crédito de auto' });
  await assignRoute(team.collector, [movedCredit]);
  await page.route(`${getRunAddresses().apiUrl}/procedures`, (route) => route.abort());
  await openVisit(app, team.colleague, ownCredit);
  await startProcedure(page, 'Ausente');
  await saveProcedure(page);
  await page.getByRole('button', { name: 'Volver' }).click();
  await app.setDevice({ lifecycleState: 'background' });
  await secondApp.signIn(team.supervisor);

  await reassignToColleague(secondApp.page);
  await app.setDevice({ lifecycleState: 'active' });

  await expect(page.getByText(`Tienes una visita nueva: ${BORROWER_NAME}.`)).toBeVisible();
  await expect(page.getByText('1 por enviar')).toBeVisible();
  await page.getByRole('button', { name: BORROWER_NAME }).click();
  await expect(page.getByText('Crédito de auto')).toBeVisible();
});

test("the original collector's offline procedure still uploads and shows in History", async ({
  app,
  page,
  secondApp,
  team,
}) => {
  const credit = buildCredit({ borrowerName: BORROWER_NAME });
  await openVisit(app, team.collector, credit);
  await app.setDevice({ isOnline: false });
  await startProcedure(page, 'Contacto');
  await page.getByLabel('Observaciones').fill('Regresa el lunes.');
  await saveProcedure(page);
  await secondApp.signIn(team.supervisor);
  await reassignToColleague(secondApp.page);

  await app.setDevice({ isOnline: true });

  await expect.poll(() => queryProcedures(credit)).toMatchObject([{ outcome: 'contact' }]);
  await expect(page.getByText('Esta visita se reasignó a otro gestor.')).toBeVisible();
  await page.getByRole('tab', { name: 'Historial' }).click();
  await expect(page.getByText('Regresa el lunes.')).toBeVisible();

  await secondApp.page.getByRole('button', { name: 'Volver' }).click();
  await secondApp.page.getByRole('button', { name: /^Diego Paredes/ }).click();
  await secondApp.page.getByText(BORROWER_NAME).click();
  await secondApp.page.getByRole('tab', { name: 'Historial' }).click();
  await expect(secondApp.page.getByText('Regresa el lunes.')).toBeVisible();
});

test('a visit that was made while the sheet was open is not reassigned', async ({
  app,
  page,
  team,
}) => {
  const credit = buildCredit({ borrowerName: BORROWER_NAME });
  await assignRoute(team.collector, [credit]);
  await app.signIn(team.supervisor);
  await selectColleague(page);
  await postProcedure(team.collector, credit);

  await page.getByRole('button', { name: 'Reasignar a Diego Paredes' }).click();

  await expect(page.getByText('La visita ya se realizó y no se puede reasignar.')).toBeVisible();
  await page.getByRole('button', { name: 'Entendido' }).click();
  await expect(page.getByRole('tab', { name: 'Visitadas' })).toContainText('1');
});
