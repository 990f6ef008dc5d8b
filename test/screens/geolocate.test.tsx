import { screen, waitFor } from '@testing-library/react-native';

import { buildGuarantee } from '../factories';
import { mountApp, renderApp } from '../render-app';
import { createTestApp, type TestAppOptions } from '../test-app';
import { advanceTime, pressButton, updateDevice } from '../user-actions';
import { buildVisitBundle, VISIT_URL } from '../visit-actions';

const GEOLOCATE_URL = `${VISIT_URL}/geolocate`;
const COORDINATES = '19.39612, −99.15348';

function renderGeolocate(options: TestAppOptions & { url?: string } = {}) {
  return renderApp({ url: GEOLOCATE_URL, bundles: [buildVisitBundle()], ...options });
}

const getSaveButton = () => screen.getByRole('button', { name: 'Guardar ubicación' });

async function saveLocation() {
  await screen.findByText(COORDINATES);
  await pressButton('Guardar ubicación');
  await screen.findByText('Ubicación guardada');
}

describe('fix', () => {
  it('shows the coordinates, the accuracy and the distance to the address', async () => {
    await renderGeolocate();

    expect(await screen.findByText(COORDINATES)).toBeOnTheScreen();
    expect(screen.getByText('± 8 m')).toBeOnTheScreen();
    expect(screen.getByText('40 m')).toBeOnTheScreen();
  });

  it('shows no distance without registered coordinates', async () => {
    await renderGeolocate({
      bundles: [buildVisitBundle({ borrower: { registeredLat: null, registeredLng: null } })],
    });

    await screen.findByText(COORDINATES);

    expect(screen.queryByText('Al domicilio')).not.toBeOnTheScreen();
  });

  it('drops the fix 30 s after the signal is lost', async () => {
    const app = await renderGeolocate();
    await screen.findByText(COORDINATES);

    await updateDevice(app, { hasGpsSignal: false });
    await advanceTime(30_000);

    expect(screen.getByText(/Buscando señal de GPS/)).toBeOnTheScreen();
    expect(getSaveButton()).toBeDisabled();
  });

  it('stops following the position in the background', async () => {
    const app = await renderGeolocate();
    await screen.findByText(COORDINATES);

    await updateDevice(app, { lifecycleState: 'background' });
    await updateDevice(app, { position: { lat: 20, lng: -100 } });

    expect(screen.getByText(COORDINATES)).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it("sends the borrower's location despite the weak signal warning", async () => {
    const { server } = await renderGeolocate({ deviceSettings: { accuracyM: 68 } });

    expect(await screen.findByText(/La señal es débil/)).toBeOnTheScreen();
    await saveLocation();

    await waitFor(() =>
      expect(server.data.locations).toMatchObject([
        { guaranteeId: null, lat: 19.39612, accuracyM: 68 },
      ]),
    );
  });

  it("sends a guarantee's location", async () => {
    const guarantee = buildGuarantee();
    const { server } = await renderGeolocate({
      url: `${GEOLOCATE_URL}?guaranteeId=${guarantee.id}`,
      bundles: [buildVisitBundle({ guarantees: [{ id: guarantee.id }] })],
    });

    await saveLocation();

    await waitFor(() =>
      expect(server.data.locations).toMatchObject([{ guaranteeId: guarantee.id }]),
    );
  });

  it('works in a build without a map', async () => {
    const app = await createTestApp({ bundles: [buildVisitBundle()] });
    app.services.MapView = null;
    await mountApp(app, GEOLOCATE_URL);

    await saveLocation();

    await waitFor(() => expect(app.server.data.locations).toHaveLength(1));
  });

  it('refuses a mocked fix', async () => {
    await renderGeolocate({ deviceSettings: { isLocationMocked: true } });

    expect(await screen.findByText(/ubicación simulada/)).toBeOnTheScreen();
    expect(getSaveButton()).toBeDisabled();
  });

  it('refuses a guarantee that the credit does not have', async () => {
    await renderGeolocate({ url: `${GEOLOCATE_URL}?guaranteeId=unknown` });

    expect(await screen.findByText('Garantía no disponible')).toBeOnTheScreen();
  });

  it('refuses a reassigned visit', async () => {
    await renderGeolocate({ bundles: [buildVisitBundle({ status: 'reassigned' })] });

    expect(await screen.findByText('La visita se reasignó')).toBeOnTheScreen();
  });
});

describe('access', () => {
  it('asks a user who has never seen the permission dialog', async () => {
    await renderGeolocate({ deviceSettings: { locationAccess: 'undetermined' } });

    expect(await screen.findByText(COORDINATES)).toBeOnTheScreen();
  });

  it.each([
    { locationAccess: 'denied', message: /no tiene permiso/, action: 'Permitir' },
    { locationAccess: 'services_disabled', message: /está apagada/, action: 'Activar' },
  ] as const)(
    'gets a fix after $action when access is $locationAccess',
    async ({ locationAccess, message, action }) => {
      await renderGeolocate({ deviceSettings: { locationAccess } });

      expect(await screen.findByText(message)).toBeOnTheScreen();
      await pressButton(action);

      expect(await screen.findByText(COORDINATES)).toBeOnTheScreen();
    },
  );

  it.each([
    { locationAccess: 'blocked', message: /está bloqueado/ },
    { locationAccess: 'approximate', message: /es aproximada/ },
  ] as const)(
    'opens the settings when access is $locationAccess',
    async ({ locationAccess, message }) => {
      const { device } = await renderGeolocate({ deviceSettings: { locationAccess } });

      expect(await screen.findByText(message)).toBeOnTheScreen();
      await pressButton('Abrir ajustes');

      expect(device.getState().settingsOpenCount).toBe(1);
    },
  );

  it('gets a fix on return from the settings', async () => {
    const app = await renderGeolocate({ deviceSettings: { locationAccess: 'blocked' } });
    await pressButton('Abrir ajustes');

    await updateDevice(app, { lifecycleState: 'background', locationAccess: 'granted' });
    await updateDevice(app, { lifecycleState: 'active' });

    expect(await screen.findByText(COORDINATES)).toBeOnTheScreen();
  });
});
