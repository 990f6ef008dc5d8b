import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_SETTINGS } from '@/dev/fakes/device';

import { COLLECTOR } from '../accounts';
import { buildRouteBundle } from '../factories';
import { renderApp, restartApp } from '../render-app';
import type { TestAppOptions } from '../test-app';
import { pressButton, unlockApp, updateDevice } from '../user-actions';

const SHORTEST_PATH = /Camino más corto desde aquí/;

function getLatNorthBy(distanceKm: number): number {
  return DEFAULT_SETTINGS.position.lat + distanceKm / 111.195;
}

function renderRoute(options: TestAppOptions = {}) {
  const visits = [
    { fullName: 'Ana', distanceKm: 3, daysPastDue: 30, balanceCents: 200_000 },
    { fullName: 'Beto', distanceKm: 1, daysPastDue: 60, balanceCents: 100_000 },
    { fullName: 'Celia', distanceKm: 2, daysPastDue: 90, balanceCents: 300_000 },
  ].map(({ fullName, distanceKm, ...credit }) => ({
    credit,
    borrower: { fullName, registeredLat: getLatNorthBy(distanceKm) },
  }));

  return renderApp({ bundles: [buildRouteBundle(COLLECTOR, { visits })], ...options });
}

async function selectSort(name: RegExp): Promise<void> {
  await pressButton('Ordenar visitas');
  await fireEvent.press(await screen.findByRole('radio', { name, disabled: false }));
}

async function expectOrder(names: string[]): Promise<void> {
  await waitFor(() =>
    expect(screen.getAllByText(/^(Ana|Beto|Celia)$/).flatMap((text) => text.children)).toEqual(
      names,
    ),
  );
}

it.each([
  { option: SHORTEST_PATH, names: ['Beto', 'Celia', 'Ana'] },
  { option: /Mayor atraso/, names: ['Celia', 'Beto', 'Ana'] },
  { option: /Mayor saldo/, names: ['Celia', 'Ana', 'Beto'] },
])('orders the list by $option', async ({ option, names }) => {
  await renderRoute();

  await selectSort(option);

  await expectOrder(names);
});

it('starts in the assigned order', async () => {
  await renderRoute();

  await expectOrder(['Ana', 'Beto', 'Celia']);
});

it('offers the shortest path only with location access', async () => {
  await renderRoute({ deviceSettings: { locationAccess: 'denied' } });

  await pressButton('Ordenar visitas');

  expect(await screen.findByRole('radio', { name: SHORTEST_PATH })).toBeDisabled();
});

describe('after the shortest path is selected', () => {
  const FAR_END = { ...DEFAULT_SETTINGS.position, lat: getLatNorthBy(4) };

  async function renderShortestPath() {
    const app = await renderRoute();
    await selectSort(SHORTEST_PATH);
    await expectOrder(['Beto', 'Celia', 'Ana']);

    return app;
  }

  it('says how many kilometres it saves', async () => {
    await renderShortestPath();

    expect(screen.getByText('Camino más corto: ahorras 3.0 km.')).toBeOnTheScreen();
  });

  it('keeps the order when the collector moves', async () => {
    const app = await renderShortestPath();

    await updateDevice(app, { position: FAR_END });

    await expectOrder(['Beto', 'Celia', 'Ana']);
  });

  it('starts from the new position when it is selected again', async () => {
    const app = await renderShortestPath();
    await updateDevice(app, { position: FAR_END });

    await selectSort(SHORTEST_PATH);

    await expectOrder(['Ana', 'Celia', 'Beto']);
  });

  it('keeps the order after a download', async () => {
    await renderShortestPath();

    await pressButton('Descargar ruta');
    await screen.findByText('Ruta actualizada');

    await expectOrder(['Beto', 'Celia', 'Ana']);
  });

  it('keeps the order after a restart', async () => {
    const app = await renderShortestPath();

    await restartApp(app);
    await unlockApp();

    await expectOrder(['Beto', 'Celia', 'Ana']);
  });

  it('gives the pins and the next-visit card the same order', async () => {
    await renderShortestPath();

    await fireEvent.press(screen.getByLabelText('Mapa'));

    expect(
      await screen.findByRole('button', { name: 'Visita 3: Ana, Pendiente' }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Siguiente visita/ })).toHaveTextContent(/Beto/);
  });
});
