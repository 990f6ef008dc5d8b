import { fireEvent, screen } from '@testing-library/react-native';

import { COLLECTOR, SECOND_COLLECTOR, SUPERVISOR } from '../accounts';
import { buildRouteBundle, buildUser } from '../factories';
import { mountApp, renderApp, restartApp } from '../render-app';
import { buildFlaggedVisit, buildRecordedVisit, NOW } from '../team-factories';
import { createTestApp } from '../test-app';
import { pressButton, selectCalendarDay, unlockApp, updateDevice } from '../user-actions';

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

async function renderLoadedBoard() {
  const app = await renderApp({ user: SUPERVISOR });
  await findButton(/^Mariana Robles, 0 de 1 visita/);

  return app;
}

beforeEach(() => jest.setSystemTime(NOW));

it("sums the team's promises", async () => {
  const buildPromiseVisit = () =>
    buildRecordedVisit('Lucía', {
      outcome: 'promise',
      promiseCents: 150_000,
      promiseDate: '2027-01-15',
    });
  const bundles = [
    buildRouteBundle(COLLECTOR, { visits: [buildPromiseVisit()] }),
    buildRouteBundle(SECOND_COLLECTOR, { visits: [buildPromiseVisit()] }),
  ];

  await renderApp({ user: SUPERVISOR, bundles });

  expect(await screen.findByText('$3,000.00')).toBeOnTheScreen();
});

it("shows a collector's progress, last activity and flags", async () => {
  const bundle = buildRouteBundle(COLLECTOR, {
    route: { downloadedAt: '2027-01-08T14:00:00.000Z' },
    visits: [buildFlaggedVisit('Saúl Quintero'), {}, { status: 'reassigned' }],
  });

  await renderApp({ user: SUPERVISOR, bundles: [bundle] });

  expect(
    await findButton('Mariana Robles, 1 de 2 visitas, Última gestión hace 12 min, 1 por revisar'),
  ).toBeOnTheScreen();
});

it.each([
  ['a route that is not downloaded', /^Mariana Robles.*No ha descargado su ruta/],
  ['a collector without a route', /^Diego Paredes, Sin ruta asignada/],
])('marks %s', async (_, expectedName) => {
  await renderApp({ user: SUPERVISOR });

  expect(await findButton(expectedName)).toBeOnTheScreen();
});

it('marks an inactive collector', async () => {
  const app = await createTestApp({ user: SUPERVISOR });
  app.server.disableUser(SECOND_COLLECTOR.id);

  await mountApp(app);

  expect(await findButton(/^Diego Paredes.*Cuenta desactivada/)).toBeOnTheScreen();
});

it('explains a team without collectors', async () => {
  await renderApp({ user: buildUser({ role: 'supervisor', email: 'hector@example.com' }) });

  expect(await screen.findByText('Aún no tienes gestores')).toBeOnTheScreen();
});

it('shows an earlier date', async () => {
  const bundle = buildRouteBundle(COLLECTOR, { route: { date: '2027-01-07' }, visits: [{}, {}] });
  await renderApp({ user: SUPERVISOR, bundles: [bundle] });

  await pressButton('Elegir fecha');
  await selectCalendarDay('jueves 7 de enero');

  expect(
    await findButton(/^Mariana Robles, 0 de 2 visitas, Sin gestiones ese día/),
  ).toBeOnTheScreen();
});

it('refreshes on a pull', async () => {
  const { server } = await renderLoadedBoard();
  server.disableUser(COLLECTOR.id);

  await fireEvent(screen.getByTestId('team-board'), 'refresh');

  expect(await screen.findByText('Cuenta desactivada')).toBeOnTheScreen();
});

it('refreshes when its tab regains focus', async () => {
  const { server } = await renderLoadedBoard();
  await fireEvent.press(screen.getByLabelText('Perfil'));
  server.disableUser(COLLECTOR.id);

  await fireEvent.press(screen.getByLabelText('Equipo'));

  expect(await screen.findByText('Cuenta desactivada')).toBeOnTheScreen();
});

it('shows the last loaded board with its time after an offline restart', async () => {
  const app = await renderLoadedBoard();
  await updateDevice(app, { isOnline: false });
  jest.setSystemTime(new Date('2027-01-08T13:30:00-06:00'));

  await restartApp(app);
  await unlockApp();

  expect(await screen.findByText('Sin conexión. Actualizado · Hoy, 11:00')).toBeOnTheScreen();
  expect(screen.getByText('Mariana Robles')).toBeOnTheScreen();
});

it('loads a board that was never loaded when the connection returns', async () => {
  const app = await renderApp({ user: SUPERVISOR, deviceSettings: { isOnline: false } });
  await screen.findByText(/Esta información aún no está en tu teléfono/);

  await updateDevice(app, { isOnline: true });

  expect(await screen.findByText('Mariana Robles')).toBeOnTheScreen();
});

it('retries a first load that the server failed', async () => {
  const app = await createTestApp({ user: SUPERVISOR });
  app.server.setFault(500);
  await mountApp(app);
  await screen.findByText(/El servidor no está disponible/);
  app.server.setFault(null);

  await pressButton('Reintentar');

  expect(await screen.findByText('Mariana Robles')).toBeOnTheScreen();
});
