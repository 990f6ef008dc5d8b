import { fireEvent, screen } from '@testing-library/react-native';

import { getRow } from '@/dev/fake-server/endpoint';
import { getCreditDetail } from '@/lib/db/credits';

import { COLLECTOR, SECOND_COLLECTOR, SUPERVISOR } from '../accounts';
import { buildRouteBundle, type BundleOverrides } from '../factories';
import { VISIT_ID } from '../field-work';
import { renderApp } from '../render-app';
import { NOW } from '../team-factories';
import { getSession, type TestApp } from '../test-app';
import { pressButton, updateDevice } from '../user-actions';

const REASSIGN_LABEL = 'Reasignar visita: Ramón Ibáñez';
const PAST_INSTANT = '2027-01-08T16:00:00.000Z';

async function openCollectorRoute(route: BundleOverrides['route'] = {}) {
  const bundles = [
    buildRouteBundle(COLLECTOR, {
      route,
      visits: [{ id: VISIT_ID, borrower: { fullName: 'Ramón Ibáñez' } }],
    }),
    buildRouteBundle(SECOND_COLLECTOR, { route: { downloadedAt: PAST_INSTANT }, visits: [{}, {}] }),
  ];
  const app = await renderApp({ user: SUPERVISOR, bundles });

  await pressButton(/^Mariana Robles/);
  await screen.findByText('Ramón Ibáñez');

  return app;
}

async function selectColleague(): Promise<void> {
  await fireEvent.press(await screen.findByRole('radio', { name: /Diego Paredes/ }));
}

function getServerUser({ server }: TestApp, userId: string) {
  return getRow(
    server.data.accounts.map(({ user }) => user),
    userId,
    'user',
  );
}

const getColleague = (app: TestApp) => getServerUser(app, SECOND_COLLECTOR.id);
const getVisit = (app: TestApp) => getRow(app.server.data.visits, VISIT_ID, 'visit');
const getRoute = (app: TestApp) => getRow(app.server.data.routes, getVisit(app).routeId, 'route');

beforeEach(() => jest.setSystemTime(NOW));

describe("a collector's route", () => {
  it('is shown as a map', async () => {
    await openCollectorRoute();

    await pressButton('Ver en el mapa');

    expect(
      await screen.findByRole('button', { name: 'Visita 1: Ramón Ibáñez, Pendiente' }),
    ).toBeOnTheScreen();
  });

  it("opens Credit Detail without the collector's actions", async () => {
    await openCollectorRoute();

    await fireEvent.press(screen.getByText('Ramón Ibáñez'));

    expect(await screen.findByText('Número de crédito')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /Nueva gestión|Ubicar|Ofrecer/ }),
    ).not.toBeOnTheScreen();
  });

  it('stays readable offline, with its time', async () => {
    const app = await openCollectorRoute();

    await updateDevice(app, { isOnline: false });

    expect(await screen.findByText('Sin conexión. Actualizado · Hoy, 11:00')).toBeOnTheScreen();
    expect(screen.getByText('Ramón Ibáñez')).toBeOnTheScreen();
  });

  it('says that none is assigned', async () => {
    await renderApp({ user: SUPERVISOR, url: `/collector/${SECOND_COLLECTOR.id}` });

    expect(await screen.findByRole('heading', { name: 'Sin ruta asignada' })).toBeOnTheScreen();
  });

  it('is deleted from the phone when the collector moves to another team', async () => {
    const app = await openCollectorRoute();
    getServerUser(app, COLLECTOR.id).supervisorId = null;

    await fireEvent(screen.getByTestId('visit-list'), 'refresh');

    expect(await screen.findByText('No es parte de tu equipo')).toBeOnTheScreen();
    expect(await getCreditDetail(getSession(app).database, VISIT_ID)).toBeNull();
  });
});

describe('reassignment', () => {
  it('lists each colleague with their pending count', async () => {
    await openCollectorRoute();

    await pressButton(REASSIGN_LABEL);

    expect(await screen.findByRole('radio')).toHaveTextContent(/Diego Paredes2 pendientes/);
  });

  it('moves a visit from the list to the selected colleague', async () => {
    await openCollectorRoute();
    await pressButton(REASSIGN_LABEL);
    await selectColleague();

    await pressButton('Reasignar a Diego Paredes');

    expect(await screen.findByText('Visita reasignada a Diego Paredes')).toBeOnTheScreen();
    expect(await screen.findByText('No quedan visitas pendientes')).toBeOnTheScreen();
  });

  it('is available in Credit Detail', async () => {
    await openCollectorRoute();
    await fireEvent.press(screen.getByText('Ramón Ibáñez'));
    await pressButton('Reasignar visita');
    await selectColleague();

    await pressButton('Reasignar a Diego Paredes');

    expect(await screen.findByText(/Esta visita se reasignó a otro gestor/)).toBeOnTheScreen();
  });

  it('is not offered on a closed route', async () => {
    await openCollectorRoute({ closesAt: PAST_INSTANT });

    expect(screen.queryByRole('button', { name: REASSIGN_LABEL })).not.toBeOnTheScreen();
  });

  it('disables an inactive colleague', async () => {
    const { server } = await openCollectorRoute();
    server.disableUser(SECOND_COLLECTOR.id);

    await pressButton(REASSIGN_LABEL);

    expect(await screen.findByRole('radio', { name: /Cuenta desactivada/ })).toBeDisabled();
  });

  it('says that it needs a connection', async () => {
    const app = await openCollectorRoute();
    await updateDevice(app, { isOnline: false });

    await pressButton(REASSIGN_LABEL);

    expect(await screen.findByText('Necesitas conexión para reasignar.')).toBeOnTheScreen();
  });

  it.each([
    [{ status: 'visited' }, 'La visita ya se realizó y no se puede reasignar.', getVisit],
    [{ status: 'reassigned' }, 'La visita ya se reasignó.', getVisit],
    [{ closesAt: PAST_INSTANT }, 'La ruta ya está cerrada.', getRoute],
    [{ active: false }, 'La cuenta de ese gestor está desactivada. Elige a otro.', getColleague],
    [{ supervisorId: null }, 'Ese gestor no es parte de tu equipo.', getColleague],
  ])(
    'explains the refusal after the server applies %j',
    async (change, expectedMessage, getRecord) => {
      const app = await openCollectorRoute();
      await pressButton(REASSIGN_LABEL);
      await selectColleague();
      Object.assign(getRecord(app), change);

      await pressButton('Reasignar a Diego Paredes');

      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    },
  );
});
