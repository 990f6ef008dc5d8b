import { screen, waitFor } from '@testing-library/react-native';

import { createMemoryStore } from '@/dev/fakes/key-value-store';

import { COLLECTOR, PASSWORD } from '../accounts';
import { listSyncStates } from '../field-work';
import { createAppWithQueue } from '../queued-work';
import { mountApp, restartApp } from '../render-app';
import { getSession, type TestApp } from '../test-app';
import {
  advanceTime,
  fillField,
  pressButton,
  submitSignIn,
  unlockApp,
  updateDevice,
} from '../user-actions';

const PAUSED_MESSAGE = 'Entraste sin conexión. Nada se envía ni se descarga.';

let app: TestApp;

beforeEach(async () => {
  app = await createAppWithQueue(1);
  await mountApp(app, '/profile');
});

async function submitPassword() {
  await fillField('Contraseña', PASSWORD);
  await pressButton('Entrar');
}

async function expectQueueOnServer() {
  await waitFor(() =>
    expect(app.server.data.procedures).toMatchObject([{ photos: [{ tag: 'facade' }] }]),
  );
}

describe('when the token expires between a procedure and its photo', () => {
  beforeEach(async () => {
    app.server.setFault(({ path }) => (path.endsWith('/photos') ? 401 : null));
    await updateDevice(app, { isOnline: true });
    await screen.findByText('Tu sesión venció');
    app.server.setFault(null);
  });

  it('fails no item', async () => {
    expect((await listSyncStates(getSession(app))).sort()).toEqual(['local', 'synced']);
  });

  it('resumes the queue after the sign-in', async () => {
    await submitPassword();

    await expectQueueOnServer();
  });
});

describe('after an offline sign-in at 13 h', () => {
  beforeEach(async () => {
    jest.setSystemTime(Date.now() + 13 * 3_600_000);
    await advanceTime(60_000);
    await submitPassword();
  });

  it('says that sync is paused', async () => {
    expect(await screen.findByText(PAUSED_MESSAGE)).toBeOnTheScreen();
  });

  it('does not interrupt the user when the connection returns', async () => {
    await updateDevice(app, { isOnline: true });
    await advanceTime(120_000);

    expect(screen.getByText('Mostrar identificación')).toBeVisible();
  });

  it('sends the queue after the user signs in from the banner', async () => {
    await updateDevice(app, { isOnline: true });

    await pressButton('Iniciar sesión');
    await submitPassword();

    await expectQueueOnServer();
  });

  it('reports no connection when the user signs in from the banner while offline', async () => {
    await pressButton('Iniciar sesión');
    await submitPassword();

    expect(await screen.findByText(/^Sigues sin conexión/)).toBeOnTheScreen();
  });

  it('lets the user cancel the sign-in from the banner', async () => {
    await pressButton('Iniciar sesión');

    await pressButton('Cancelar');

    expect(screen.getByText(PAUSED_MESSAGE)).toBeVisible();
  });
});

describe('when the account is disabled', () => {
  beforeEach(async () => {
    app.server.setFault(403);
    await updateDevice(app, { isOnline: true });
    await screen.findByText('Cuenta desactivada');
  });

  it('stays locked after a restart without a connection', async () => {
    await updateDevice(app, { isOnline: false });

    await restartApp(app);

    expect(await screen.findByText('Cuenta desactivada')).toBeOnTheScreen();
  });

  it('sends the queue once the account is enabled again', async () => {
    app.server.setFault(null);

    await submitPassword();

    await expectQueueOnServer();
  });
});

describe('when the secure store is unreadable at launch', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await updateDevice(app, { isSecureStoreReadable: false, lifecycleState: 'background' });
    await restartApp(app, '/profile');
    await screen.findByText('No pudimos abrir tus datos');
    await updateDevice(app, { isSecureStoreReadable: true });
  });

  it('shows the unsynced work after a retry', async () => {
    await pressButton('Reintentar');
    await unlockApp();

    expect(await screen.findByText('Tienes 2 envíos pendientes')).toBeOnTheScreen();
  });

  it('retries when the app comes to the foreground', async () => {
    await updateDevice(app, { lifecycleState: 'active' });

    expect(await screen.findByText('Aldaba está bloqueada')).toBeOnTheScreen();
  });
});

describe('after a restore to a phone with an empty secure store', () => {
  beforeEach(async () => {
    app.services.secureStore = createMemoryStore();
    await restartApp(app);
    await updateDevice(app, { isOnline: true });
    await submitSignIn(COLLECTOR.email);
  });

  it('says that the data cannot be read', async () => {
    expect(await screen.findByText('Tus datos ya no se pueden leer')).toBeOnTheScreen();
  });

  it('lets the user start with an empty database', async () => {
    await pressButton('Borrar y empezar de nuevo');

    expect(await screen.findByText('No hay ruta descargada para hoy')).toBeOnTheScreen();
  });
});
