import { act, screen } from '@testing-library/react-native';

import type { Fault } from '@/dev/fake-server/faults';

import { COLLECTOR } from '../accounts';
import { buildRouteBundle } from '../factories';
import { recordLocation, recordProcedure, VISIT_ID } from '../field-work';
import { mountApp } from '../render-app';
import { createTestApp, getSession } from '../test-app';
import { advanceTime, pressButton, selectTabBarItem, updateDevice } from '../user-actions';

const ITEM_NAME = 'Gestión: ausente, Lucía Herrera';

beforeEach(() => {
  jest.setSystemTime(Date.parse('2027-01-08T11:20:00-06:00'));
});

function createApp({ isOnline = true } = {}) {
  const visits = [{ id: VISIT_ID, borrower: { fullName: 'Lucía Herrera' } }];

  return createTestApp({
    bundles: [buildRouteBundle(COLLECTOR, { visits })],
    deviceSettings: { isOnline },
  });
}

/** Opens `url` after one procedure was saved and one sync has met `fault`. */
async function renderAfterSave({
  isOnline = true,
  photoCount = 0,
  fault = null as Fault | null,
  url = '/sync',
}) {
  const app = await createApp({ isOnline });
  app.server.setFault(fault);
  await recordProcedure(getSession(app), { photoCount });
  await mountApp(app, url);

  return app;
}

it('explains an empty queue', async () => {
  await mountApp(await createApp(), '/sync');

  expect(await screen.findByText('Aún no hay envíos hoy')).toBeOnTheScreen();
});

it('shows the time of the last sync', async () => {
  await mountApp(await createApp(), '/sync');

  expect(await screen.findByText('Última sincronización · Hoy, 11:20')).toBeOnTheScreen();
});

it('lists a procedure and its two photos as local while offline', async () => {
  await renderAfterSave({ isOnline: false, photoCount: 2 });

  expect(await screen.findByText('3 pendientes · sin conexión')).toBeOnTheScreen();
  expect(screen.getByText('Gestión: ausente')).toBeOnTheScreen();
  expect(screen.getAllByText('Foto de fachada')).toHaveLength(2);
  expect(screen.getAllByText('Por enviar')).toHaveLength(3);
});

it('lists a captured location', async () => {
  const app = await createApp({ isOnline: false });
  await mountApp(app, '/sync');

  await act(() => recordLocation(getSession(app)));

  expect(await screen.findByText('Ubicación del acreditado')).toBeOnTheScreen();
});

it('shows every item as synced after a reconnect', async () => {
  const app = await renderAfterSave({ isOnline: false, photoCount: 2 });

  await updateDevice(app, { isOnline: true });

  expect(await screen.findByText('Todo al día')).toBeOnTheScreen();
  expect(screen.getAllByText('Enviado')).toHaveLength(3);
});

it('says that there is still no connection after a manual sync offline', async () => {
  await renderAfterSave({ isOnline: false });

  await pressButton('Enviar ahora');

  expect(await screen.findByText(/Sigues sin conexión/)).toBeOnTheScreen();
});

it.each([
  { fault: 'hang', summary: 'Enviando 1 pendiente' },
  { fault: 500, summary: '1 pendiente · en espera' },
  { fault: 400, summary: '1 pendiente sin enviar' },
] as const)('summarizes the fault $fault as "$summary"', async ({ fault, summary }) => {
  await renderAfterSave({ fault });

  expect(await screen.findByText(summary)).toBeOnTheScreen();
});

it('says that the queue is paused until sign-in', async () => {
  const app = await renderAfterSave({ isOnline: false });

  await act(() => getSession(app).syncEngine.pause());

  expect(await screen.findByText('1 pendiente · en pausa')).toBeOnTheScreen();
});

it('shows when a waiting item is retried', async () => {
  await renderAfterSave({ fault: 500 });

  await advanceTime(31_000);

  expect(await screen.findByText(/reintento a las 11:22/)).toBeOnTheScreen();
});

it('offers only a retry for an item that ran out of attempts', async () => {
  await renderAfterSave({ fault: 500 });

  await advanceTime(13 * 60_000);

  expect(
    await screen.findByText('El servidor no respondió después de 4 intentos.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Descartar/ })).not.toBeOnTheScreen();
});

it('shows the server’s message for a rejected item', async () => {
  await renderAfterSave({ fault: 400 });

  expect(await screen.findByText('Fake server responded with validation_failed')).toBeOnTheScreen();
});

it('sends a failed item on retry', async () => {
  const app = await renderAfterSave({ fault: 400 });
  await screen.findByText('No se envió');
  app.server.setFault(null);

  await pressButton(`Reintentar: ${ITEM_NAME}`);

  expect(await screen.findByText('Enviado')).toBeOnTheScreen();
});

it.each([
  { button: 'Descartar envío', expectedText: 'Aún no hay envíos hoy' },
  { button: 'Cancelar', expectedText: 'No se envió' },
])(
  'shows "$expectedText" after "$button" in the discard confirmation',
  async ({ button, expectedText }) => {
    await renderAfterSave({ fault: 400 });
    await pressButton(`Descartar: ${ITEM_NAME}`);

    await pressButton(button);
    await advanceTime(1000);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('clears the synced items at local midnight', async () => {
  jest.setSystemTime(Date.parse('2027-01-08T23:59:00-06:00'));
  await renderAfterSave({});
  await screen.findByText('Enviado hoy');

  await advanceTime(60_000);

  expect(await screen.findByText('Aún no hay envíos hoy')).toBeOnTheScreen();
});

it('shows an item that was saved while another tab was open', async () => {
  const app = await renderAfterSave({ isOnline: false });
  await screen.findByText('1 pendiente · sin conexión');
  await selectTabBarItem('Ruta');
  await act(() => recordLocation(getSession(app)));

  await selectTabBarItem('Envíos');

  expect(await screen.findByText('2 pendientes · sin conexión')).toBeOnTheScreen();
});

describe('on the Route screen', () => {
  it('opens the queue from the badge with the pending count', async () => {
    await renderAfterSave({ isOnline: false, photoCount: 2, url: '/route' });

    await pressButton('3 por enviar');

    expect(await screen.findByText('3 pendientes · sin conexión')).toBeOnTheScreen();
  });

  it('retries every failed item from the banner', async () => {
    const app = await renderAfterSave({ fault: 400, url: '/route' });
    await screen.findByText('1 envío no se pudo completar.');
    app.server.setFault(null);

    await pressButton('Reintentar');

    expect(await screen.findByText('Al día')).toBeOnTheScreen();
  });
});
