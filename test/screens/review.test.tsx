import { screen } from '@testing-library/react-native';

import { COLLECTOR, SUPERVISOR } from '../accounts';
import { buildRouteBundle, type VisitOverrides } from '../factories';
import { renderApp } from '../render-app';
import { buildFlaggedVisit, buildRecordedVisit, NOW } from '../team-factories';
import { pressButton, selectTab, updateDevice } from '../user-actions';

function renderReview(
  visits: VisitOverrides[] = [buildFlaggedVisit('Saúl Quintero')],
  url = '/review',
) {
  return renderApp({ user: SUPERVISOR, url, bundles: [buildRouteBundle(COLLECTOR, { visits })] });
}

async function reviewProcedure(): Promise<void> {
  await pressButton(/Saúl Quintero/);
  await pressButton('Marcar como revisada');
  await screen.findByText('Gestión revisada');
  await pressButton('Volver');
}

beforeEach(() => jest.setSystemTime(NOW));

it('shows the pending count on the tab before it is opened', async () => {
  await renderReview([buildFlaggedVisit('Saúl'), buildFlaggedVisit('Elena')], '/team');

  expect(await screen.findByLabelText('Revisión, 2')).toBeOnTheScreen();
});

it('lists flagged procedures newest first', async () => {
  await renderReview([
    buildFlaggedVisit('Saúl Soto', { createdAt: '2027-01-08T15:00:00.000Z' }),
    buildFlaggedVisit('Elena Soto', { createdAt: '2027-01-08T16:00:00.000Z' }),
  ]);

  const names = await screen.findAllByText(/Soto$/);

  expect(names.flatMap(({ children }) => children)).toEqual(['Elena Soto', 'Saúl Soto']);
});

it('is empty when no procedure has a flag', async () => {
  await renderReview([buildRecordedVisit('Saúl Quintero')]);

  expect(await screen.findByText('Nada por revisar')).toBeOnTheScreen();
});

it('removes a reviewed procedure from the pending list', async () => {
  await renderReview();

  await reviewProcedure();

  expect(await screen.findByText('Nada por revisar')).toBeOnTheScreen();
});

it('lists a reviewed procedure with its reviewer and time', async () => {
  await renderReview();
  await reviewProcedure();

  await selectTab(/Revisadas/);

  expect(await screen.findByText('Revisó Carmen Villaseñor · Hoy, 11:00')).toBeOnTheScreen();
});

it('opens a procedure offline and says that a review needs a connection', async () => {
  const app = await renderReview();
  await screen.findByText('Saúl Quintero');
  await updateDevice(app, { isOnline: false });

  await pressButton(/Saúl Quintero/);

  expect(
    await screen.findByText('Necesitas conexión para marcarla como revisada.'),
  ).toBeOnTheScreen();
});

it('reports a review that the server failed', async () => {
  const { server } = await renderReview();
  await pressButton(/Saúl Quintero/);
  server.setFault(500);

  await pressButton('Marcar como revisada');

  expect(await screen.findByText(/El servidor no está disponible/)).toBeOnTheScreen();
});
