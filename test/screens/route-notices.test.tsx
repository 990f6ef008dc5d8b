import { screen, waitFor } from '@testing-library/react-native';

import { COLLECTOR } from '../accounts';
import { buildRouteBundle, type BundleOverrides } from '../factories';
import { recordDraft, recordProcedure, VISIT_ID } from '../field-work';
import { mountApp, renderApp } from '../render-app';
import { createTestApp, getSession } from '../test-app';
import { advanceTime, pressButton } from '../user-actions';

const REASSIGNMENT_NOTICE = 'La visita a Lucía Herrera se reasignó a otro gestor.';

function buildBundle(route: BundleOverrides['route'] = {}) {
  return buildRouteBundle(COLLECTOR, {
    route,
    visits: [{ id: VISIT_ID, borrower: { fullName: 'Lucía Herrera' } }],
  });
}

async function renderAfterReassignment(): Promise<void> {
  const app = await createTestApp({ bundles: [buildBundle()] });
  app.server.data.visits = app.server.data.visits.map((visit) => ({
    ...visit,
    status: 'reassigned',
  }));

  await mountApp(app);
}

beforeEach(() => jest.setSystemTime(new Date('2027-01-08T11:00:00-06:00')));

it('names a visit that was reassigned', async () => {
  await renderAfterReassignment();

  expect(await screen.findByText(REASSIGNMENT_NOTICE)).toBeOnTheScreen();
});

it('removes the reassignment notice when the user dismisses it', async () => {
  await renderAfterReassignment();

  await pressButton('Entendido');

  await waitFor(() => expect(screen.queryByText(REASSIGNMENT_NOTICE)).not.toBeOnTheScreen());
});

it('raises a banner for a failed item', async () => {
  const app = await createTestApp({ bundles: [buildBundle()] });
  app.server.data.visits = [];
  await recordProcedure(getSession(app));

  await mountApp(app);

  expect(await screen.findByText('1 envío no se pudo completar.')).toBeOnTheScreen();
});

it('says that the route is closed once its closing time passes', async () => {
  await renderApp({ bundles: [buildBundle({ closesAt: '2027-01-08T17:01:00.000Z' })] });
  await screen.findByText('Lucía Herrera');

  await advanceTime(60_000);

  expect(screen.getByText(/^Esta ruta ya cerró/)).toBeOnTheScreen();
});

it.each([
  { state: 'is not downloaded', todayDates: [] },
  { state: 'is downloaded', todayDates: ['2027-01-08'] },
])("leads to yesterday's draft when today's route $state", async ({ todayDates }) => {
  const todayBundles = todayDates.map((date) => buildRouteBundle(COLLECTOR, { route: { date } }));
  const app = await createTestApp({
    bundles: [buildBundle({ date: '2027-01-07' }), ...todayBundles],
  });
  await recordDraft(getSession(app));
  await mountApp(app);
  await screen.findByText('Dejaste un borrador del 7 ene: Lucía Herrera.');

  await pressButton('Abrir');

  expect(await screen.findByRole('button', { name: 'Continuar borrador' })).toBeOnTheScreen();
});
