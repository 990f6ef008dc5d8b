import { fireEvent, screen } from '@testing-library/react-native';

import type { Procedure, ReviewFlag } from '@/lib/api/generated';

import { COLLECTOR, SUPERVISOR } from '../accounts';
import {
  buildCompany,
  buildOffer,
  buildPhoto,
  buildRouteBundle,
  type VisitOverrides,
} from '../factories';
import { mountApp, renderApp } from '../render-app';
import { buildFlaggedVisit, NOW } from '../team-factories';
import { createTestApp, type TestApp } from '../test-app';
import { pressButton, selectTab } from '../user-actions';

function createAppWithFlag(procedure: Partial<Procedure> = {}) {
  return createTestApp({
    user: SUPERVISOR,
    company: buildCompany({ contactHours: { start: '08:00', end: '21:00' } }),
    bundles: [
      buildRouteBundle(COLLECTOR, { visits: [buildFlaggedVisit('Saúl Quintero', procedure)] }),
    ],
  });
}

async function openFromReview(app: TestApp): Promise<void> {
  await mountApp(app, '/review');
  await pressButton(/Saúl Quintero/);
  await screen.findByText('Registrada');
}

async function openFromHistory(procedures: VisitOverrides['procedures']): Promise<void> {
  await renderApp({
    user: SUPERVISOR,
    bundles: [buildRouteBundle(COLLECTOR, { visits: [{ procedures }] })],
  });
  await pressButton(/^Mariana Robles/);
  await fireEvent.press(await screen.findByText('Acreditado 1'));
  await selectTab('Historial');
  await pressButton(/Contacto/);
}

beforeEach(() => jest.setSystemTime(NOW));

it.each<[ReviewFlag, RegExp]>([
  ['off_site', /se registró a 520 m del domicilio/],
  ['no_gps', /se guardó sin ubicación/],
  ['promise_exceeds_balance', /el monto supera lo que se debía/],
  ['outside_contact_hours', /de 08:00 a 21:00/],
  ['mock_location', /venía de otra app/],
])('explains the flag %s', async (flag, expectedText) => {
  await openFromReview(await createAppWithFlag({ reviewFlags: [flag] }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each<[string, Partial<Procedure>, string]>([
  ['notes', { notes: 'La privada está cerrada.' }, 'La privada está cerrada.'],
  [
    'promise',
    { outcome: 'promise', promiseCents: 200_000, promiseDate: '2027-01-15' },
    '$2,000.00',
  ],
  ['accuracy', { accuracyM: 12 }, '± 12 m'],
  ['time of receipt', { serverAt: '2027-01-08T16:55:00.000Z' }, 'Hoy, 10:55'],
])('shows the %s', async (_, procedure, expectedText) => {
  await openFromReview(await createAppWithFlag(procedure));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows the photos', async () => {
  await openFromReview(await createAppWithFlag({ photos: [buildPhoto({ tag: 'facade' })] }));

  expect(screen.getByRole('button', { name: /foto 1.*Fachada/i })).toBeOnTheScreen();
});

it('maps the recorded point against the registered address', async () => {
  await openFromReview(await createAppWithFlag());

  expect(await screen.findByLabelText('Lugar de la gestión')).toBeOnTheScreen();
  expect(screen.getByLabelText('Domicilio registrado')).toBeOnTheScreen();
});

it('still gives the distance in a build without a map', async () => {
  const app = await createAppWithFlag({ distanceM: 520 });
  app.services.MapView = null;

  await openFromReview(app);

  expect(screen.getByText('520 m')).toBeOnTheScreen();
});

it('opens the agreement of an offer whose route was not on the phone', async () => {
  await openFromReview(await createAppWithFlag({ offer: buildOffer({ response: 'accepted' }) }));

  await pressButton('Ver convenio');

  expect(await screen.findByRole('button', { name: /Compartir/ })).toBeOnTheScreen();
});

it('opens the credit of a route that was not on the phone', async () => {
  await openFromReview(await createAppWithFlag());

  await pressButton(/Saúl Quintero/);

  expect(await screen.findByText('Número de crédito')).toBeOnTheScreen();
});

it('opens an unflagged procedure from History without a review action', async () => {
  await openFromHistory([{ reviewFlags: [] }]);

  expect(await screen.findByText('Precisión del GPS')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Marcar como revisada' })).not.toBeOnTheScreen();
});

it("leaves the review of another team's procedure to its supervisor", async () => {
  await openFromHistory([{ reviewFlags: ['no_gps'], collectorName: 'Paola Montiel' }]);

  expect(await screen.findByText('La revisa quien supervisa a Paola Montiel.')).toBeOnTheScreen();
});

it('explains a procedure that is not on the phone', async () => {
  await renderApp({ user: SUPERVISOR, url: '/procedure/1' });

  expect(await screen.findByText('Esta gestión no está en tu teléfono')).toBeOnTheScreen();
});
