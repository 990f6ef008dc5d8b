import { offsetPoint } from '@/dev/demo/addresses';
import { DEFAULT_SETTINGS } from '@/dev/fakes/device';

import { queryDatabase } from './support/database';
import { buildCredit } from './support/factories';
import { expect, test } from './support/fixtures';
import { postProcedure } from './support/procedures';
import { assignRoute } from './support/routes';
import { getRunAddresses } from './support/run-addresses';
import { createTeam, type TestUser } from './support/users';

async function postOffSiteProcedure(collector: TestUser, borrowerName: string) {
  const credit = buildCredit({ borrowerName });
  await assignRoute(collector, [credit]);

  return postProcedure(collector, credit, offsetPoint(DEFAULT_SETTINGS.position, 1200, 0));
}

async function postFlaggedProcedures(collector: TestUser, procedureCount: number) {
  const credit = buildCredit();
  await assignRoute(collector, [credit]);

  for (let index = 0; index < procedureCount; index += 1) {
    await postProcedure(collector, credit, { isMockLocation: true });
  }
}

test('a supervisor reviews an off-site procedure', async ({ app, page, team }) => {
  const { id } = await postOffSiteProcedure(team.collector, 'Saúl Quintero Lara');
  await app.signIn(team.supervisor);
  await page.getByRole('tab', { name: 'Revisión, 1' }).click();
  await page.getByText('Saúl Quintero Lara').click();
  await expect(page.getByText('Fuera de sitio: se registró a 1.2 km del domicilio.')).toBeVisible();

  await page.getByRole('button', { name: 'Marcar como revisada' }).click();

  await expect(page.getByText(/^Revisó Carmen Villaseñor · Hoy/)).toBeVisible();
  expect(await queryDatabase('select reviewed_by_id from procedures where id = $1', [id])).toEqual([
    { reviewed_by_id: team.supervisor.id },
  ]);
});

test('scrolling to the end of the review list loads its next page', async ({ app, page, team }) => {
  await postOffSiteProcedure(team.colleague, 'Saúl Quintero Lara');
  await postFlaggedProcedures(team.collector, 20);
  await app.signIn(team.supervisor);

  await page.getByRole('tab', { name: 'Revisión, 21' }).click();

  await expect(async () => {
    await page.getByTestId('review-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    expect(await page.getByText('Saúl Quintero Lara').count()).toBe(1);
  }).toPass();
});

test.describe('with a flagged procedure on another team', () => {
  test("the review list has only the supervisor's own team", async ({
    app,
    page,
    team,
    localHour,
  }) => {
    const otherTeam = await createTeam(localHour);
    await postOffSiteProcedure(otherTeam.collector, 'Elena Soto Vargas');
    await postOffSiteProcedure(team.collector, 'Saúl Quintero Lara');
    await app.signIn(team.supervisor);

    await page.getByRole('tab', { name: 'Revisión, 1' }).click();

    await expect(page.getByTestId('review-list').getByRole('button')).toHaveText([/Saúl Quintero/]);
  });

  test("the board has only the supervisor's own team", async ({ app, page, team, localHour }) => {
    const otherTeam = await createTeam(localHour);
    await postOffSiteProcedure(otherTeam.collector, 'Elena Soto Vargas');

    await app.signIn(team.supervisor);

    await expect(page.getByTestId('team-board').getByRole('button')).toHaveText([
      /Diego ParedesSin ruta asignada$/,
      /Mariana RoblesSin ruta asignada$/,
    ]);
  });

  test("a link to that team's route shows none of it", async ({ app, page, team, localHour }) => {
    const otherTeam = await createTeam(localHour);
    await postOffSiteProcedure(otherTeam.collector, 'Elena Soto Vargas');
    await app.signIn(team.supervisor);

    await page.goto(`${getRunAddresses().previewUrl}/collector/${otherTeam.collector.id}`);
    await app.submitPassword(team.supervisor.password);

    await expect(page.getByText('No es parte de tu equipo')).toBeVisible();
    await expect(page.getByText('Elena Soto Vargas')).toHaveCount(0);
  });
});
