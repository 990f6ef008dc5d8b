import { listSeriousViolations } from './support/accessibility';
import { buildCredit } from './support/factories';
import { expect, test } from './support/fixtures';
import { assignRoute } from './support/routes';
import { openVisit, startProcedure } from './support/visit-steps';

// axe would measure the contrast of an element that is still fading in.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('Sign-in has no serious axe violation', async ({ app }) => {
  await app.page.getByRole('button', { name: 'Entrar' }).waitFor();

  expect(await listSeriousViolations(app.page)).toEqual([]);
});

test('Route has no serious axe violation', async ({ app, page, team }) => {
  await assignRoute(team.collector, [buildCredit()]);
  await app.signIn(team.collector);
  await app.downloadRoute();

  expect(await listSeriousViolations(page)).toEqual([]);
});

test('Credit Detail has no serious axe violation', async ({ app, page, team }) => {
  await openVisit(app, team.collector, buildCredit());
  await page.getByText('Número de crédito').waitFor();

  expect(await listSeriousViolations(page)).toEqual([]);
});

test('New Procedure has no serious axe violation', async ({ app, page, team }) => {
  await openVisit(app, team.collector, buildCredit());
  await startProcedure(page, 'Promesa de pago');

  expect(await listSeriousViolations(page)).toEqual([]);
});

test('Supervisor Board has no serious axe violation', async ({ app, page, team }) => {
  await assignRoute(team.collector, [buildCredit()]);
  await app.signIn(team.supervisor);
  await page.getByText(team.collector.fullName).waitFor();

  expect(await listSeriousViolations(page)).toEqual([]);
});
