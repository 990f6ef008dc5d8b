import { fireEvent, screen } from '@testing-library/react-native';

import { COLLECTOR } from '../accounts';
import { buildRouteBundle } from '../factories';
import { recordProcedure, VISIT_ID } from '../field-work';
import { mountApp, renderApp } from '../render-app';
import { createTestApp, getSession } from '../test-app';
import { pressButton } from '../user-actions';

function buildBundle(balanceCents = 100_000) {
  return buildRouteBundle(COLLECTOR, {
    visits: [{ id: VISIT_ID, borrower: { fullName: 'Lucía Herrera' }, credit: { balanceCents } }],
  });
}

describe('without a route on the phone', () => {
  it('says that none is downloaded', async () => {
    await renderApp({ isDownloaded: false });

    expect(await screen.findByText('No hay ruta descargada para hoy')).toBeOnTheScreen();
  });

  it('lists the visits after the download', async () => {
    await renderApp({ bundles: [buildBundle()], isDownloaded: false });

    await pressButton('Descargar ruta');

    expect(await screen.findByText('Lucía Herrera')).toBeOnTheScreen();
  });

  it('says when no route is assigned', async () => {
    await renderApp({ bundles: [] });

    await pressButton('Descargar ruta');

    expect(await screen.findByText('No tienes ruta asignada hoy')).toBeOnTheScreen();
  });

  it('says when there is no connection', async () => {
    await renderApp({ isDownloaded: false, deviceSettings: { isOnline: false } });

    await pressButton('Descargar ruta');

    expect(await screen.findByText(/^No hay conexión con el servidor/)).toBeOnTheScreen();
  });
});

describe('with a downloaded route', () => {
  it('shows the new balance after a pull to refresh', async () => {
    const { server } = await renderApp({ bundles: [buildBundle(100_000)] });
    server.data.credits = server.data.credits.map((credit) => ({
      ...credit,
      balanceCents: 75_000,
    }));

    await fireEvent(await screen.findByTestId('visit-list'), 'refresh');

    expect(await screen.findByText('$750.00')).toBeOnTheScreen();
  });

  it('keeps the list when the download fails', async () => {
    await renderApp({ bundles: [buildBundle()], deviceSettings: { isOnline: false } });

    await pressButton('Descargar ruta');

    expect(await screen.findByText(/^No hay conexión con el servidor/)).toBeOnTheScreen();
    expect(screen.getByText('Lucía Herrera')).toBeOnTheScreen();
  });
});

describe('with an unsynced procedure', () => {
  async function startBlockedDownload() {
    const app = await createTestApp({ bundles: [buildBundle()] });
    app.server.setFault(500);
    await recordProcedure(getSession(app));
    await mountApp(app);
    await pressButton('Descargar ruta');

    return app;
  }

  it('asks the user to sync first', async () => {
    await startBlockedDownload();

    expect(await screen.findByText('Primero envía tus gestiones')).toBeOnTheScreen();
  });

  it('syncs and downloads with one tap', async () => {
    const { server } = await startBlockedDownload();
    server.setFault(null);

    await pressButton('Enviar y descargar');

    expect(await screen.findByText('Ruta actualizada')).toBeOnTheScreen();
    expect(screen.queryByText('Primero envía tus gestiones')).not.toBeOnTheScreen();
  });

  it('says when the procedure is still unsynced', async () => {
    await startBlockedDownload();

    await pressButton('Enviar y descargar');

    expect(await screen.findByText(/^Aún quedan gestiones sin enviar/)).toBeOnTheScreen();
  });
});
