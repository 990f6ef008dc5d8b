import { act, screen } from '@testing-library/react-native';

import { COLLECTOR } from '../accounts';
import { buildRouteBundle, type BundleOverrides } from '../factories';
import { recordProcedure, VISIT_ID } from '../field-work';
import { mountApp, renderApp } from '../render-app';
import { createTestApp, getSession } from '../test-app';
import { pressButton } from '../user-actions';

const FIRST_PIN = 'Visita 1: Acreditado 1, Pendiente';
const UNLOCATED_BORROWER = { fullName: 'Teresa Núñez', registeredLat: null, registeredLng: null };

function renderMap(overrides: BundleOverrides) {
  return renderApp({ url: '/map', bundles: [buildRouteBundle(COLLECTOR, overrides)] });
}

describe('the pins', () => {
  it.each([
    { status: 'pending', label: 'Pendiente' },
    { status: 'visited', label: 'Visitada' },
    { status: 'not_located', label: 'No localizada' },
    { status: 'reassigned', label: 'Reasignada' },
  ] as const)('name the status $status', async ({ status, label }) => {
    await renderMap({ visits: [{ status }] });

    expect(
      await screen.findByRole('button', { name: `Visita 1: Acreditado 1, ${label}` }),
    ).toBeOnTheScreen();
  });

  it.each([FIRST_PIN, 'Garantía: Casa'])('open Credit Detail from "%s"', async (pinName) => {
    const guarantee = { description: 'Casa', lat: 19.4, lng: -99.15 };
    await renderMap({ visits: [{ credit: { id: '0048213' }, guarantees: [guarantee] }] });

    await pressButton(pinName);

    expect(await screen.findByText(/^Crédito 0048213/)).toBeOnTheScreen();
  });

  it('show a procedure that was saved while another screen was open', async () => {
    const app = await renderMap({ visits: [{ id: VISIT_ID }] });
    await pressButton(FIRST_PIN);
    await act(() => recordProcedure(getSession(app)));

    await pressButton('Volver');

    expect(
      await screen.findByRole('button', { name: 'Visita 1: Acreditado 1, Visitada' }),
    ).toBeOnTheScreen();
  });

  it('leave out a guarantee without coordinates', async () => {
    await renderMap({ visits: [{ guarantees: [{ lat: null, lng: null }] }] });
    await screen.findByRole('button', { name: FIRST_PIN });

    expect(screen.queryByRole('button', { name: /^Garantía/ })).not.toBeOnTheScreen();
  });
});

describe("the collector's position", () => {
  it('is replaced by a banner without location permission', async () => {
    await renderApp({ url: '/map', deviceSettings: { locationAccess: 'denied' } });

    expect(await screen.findByRole('button', { name: /^Permitir/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: FIRST_PIN })).toBeOnTheScreen();
    expect(screen.queryByTestId('user-position')).not.toBeOnTheScreen();
  });

  it('appears once the user allows location', async () => {
    await renderApp({ url: '/map', deviceSettings: { locationAccess: 'denied' } });

    await pressButton(/^Permitir/);

    expect(await screen.findByTestId('user-position')).toBeOnTheScreen();
  });
});

describe('the next-visit card', () => {
  it('shows the first pending visit', async () => {
    await renderMap({ visits: [{ status: 'visited' }, {}, {}] });

    expect(await screen.findByRole('button', { name: /Siguiente visita/ })).toHaveTextContent(
      /Acreditado 2/,
    );
  });

  it('says when every visit is made', async () => {
    await renderMap({ visits: [{ status: 'visited' }] });

    expect(await screen.findByText('Ruta completa')).toBeOnTheScreen();
  });

  it('says when the route closed with visits pending', async () => {
    await renderMap({ route: { closesAt: new Date().toISOString() } });

    expect(await screen.findByText('Ruta cerrada')).toBeOnTheScreen();
  });

  it('counts the visits without coordinates', async () => {
    await renderMap({ visits: [{}, { borrower: UNLOCATED_BORROWER }] });

    expect(await screen.findByText('1 visita sin coordenadas')).toBeOnTheScreen();
  });

  it('leads to a visit without coordinates', async () => {
    await renderMap({ visits: [{}, { borrower: UNLOCATED_BORROWER, credit: { id: '0077340' } }] });

    await pressButton('Ver lista');
    await pressButton(/Teresa Núñez/);

    expect(await screen.findByText(/^Crédito 0077340/)).toBeOnTheScreen();
  });
});

it('shows the pins after a download from the map', async () => {
  await renderApp({ url: '/map', isDownloaded: false });

  await pressButton('Descargar ruta');

  expect(await screen.findByRole('button', { name: FIRST_PIN })).toBeOnTheScreen();
});

it('shows a notice and the next visit in a build without a map', async () => {
  const app = await createTestApp();
  app.services.MapView = null;

  await mountApp(app, '/map');

  expect(await screen.findByText('Esta versión no incluye el mapa')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Siguiente visita/ })).toBeOnTheScreen();
});
