import { fireEvent, screen } from '@testing-library/react-native';

import { COLLECTOR, PASSWORD, SUPERVISOR } from '../accounts';
import { buildCompany, buildRouteBundle } from '../factories';
import { recordDraft, VISIT_ID } from '../field-work';
import { createAppWithQueue } from '../queued-work';
import { mountApp, renderApp, restartApp } from '../render-app';
import { createTestApp, getSession } from '../test-app';
import { fillField, pressButton, unlockApp } from '../user-actions';

describe('Profile', () => {
  it.each([
    { user: COLLECTOR, expected: 'Supervisa: Carmen Villaseñor' },
    { user: SUPERVISOR, expected: 'carmen@example.com' },
  ])('shows "$expected" to a $user.role', async ({ user, expected }) => {
    await renderApp({ user, url: `/(${user.role})/profile` });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('changes the language', async () => {
    await renderApp({ url: '/profile' });

    await fireEvent.press(await screen.findByRole('radio', { name: 'English' }));

    expect(screen.getByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
  });

  it.each([true, false])(
    'sets the biometric switch to the prompt result %s',
    async (isBiometricRecognized) => {
      const deviceSettings = { isBiometricAvailable: true, isBiometricRecognized };
      await renderApp({ url: '/profile', deviceSettings });

      await fireEvent.press(await screen.findByRole('switch'));

      expect(screen.getByRole('switch', { checked: isBiometricRecognized })).toBeOnTheScreen();
    },
  );
});

describe('sign-out', () => {
  it('returns to the sign-in screen after a confirmation', async () => {
    await renderApp({ url: '/profile' });

    await pressButton(/Cerrar sesión/);
    await pressButton('Cerrar sesión');

    expect(await screen.findByText('Inicia sesión')).toBeOnTheScreen();
  });

  it('lists the unsynced work that would be lost', async () => {
    await mountApp(await createAppWithQueue(2), '/profile');

    await pressButton(/Cerrar sesión/);

    expect(await screen.findByText('1 gestión')).toBeOnTheScreen();
    expect(screen.getByText('2 fotos')).toBeOnTheScreen();
  });

  it('counts a draft as unsynced work', async () => {
    const app = await createTestApp({
      bundles: [buildRouteBundle(COLLECTOR, { visits: [{ id: VISIT_ID }] })],
    });
    await recordDraft(getSession(app));
    await mountApp(app, '/profile');

    await pressButton(/Cerrar sesión/);

    expect(await screen.findByText('1 borrador')).toBeOnTheScreen();
  });

  it('keeps the unsynced work when the user cancels', async () => {
    await mountApp(await createAppWithQueue(), '/profile');

    await pressButton(/Cerrar sesión/);
    await pressButton('Cancelar');

    expect(screen.getByText('Tienes 1 envío pendiente')).toBeOnTheScreen();
  });

  it('signs out once the user confirms the loss', async () => {
    await mountApp(await createAppWithQueue(), '/profile');

    await pressButton(/Cerrar sesión/);
    await pressButton('Borrar y cerrar sesión');

    expect(await screen.findByText('Inicia sesión')).toBeOnTheScreen();
  });
});

describe('change password', () => {
  async function submitChange(currentPassword: string, newPassword: string) {
    await fillField('Contraseña actual', currentPassword);
    await fillField('Contraseña nueva', newPassword);
    await fillField('Confirmar contraseña', newPassword);
    await pressButton('Guardar contraseña');
  }

  it('changes the password on the server', async () => {
    const { server } = await renderApp({ url: '/change-password' });

    await submitChange(PASSWORD, 'new-password');

    expect(await screen.findByText('Contraseña actualizada')).toBeOnTheScreen();
    expect(server.data.accounts).toContainEqual({ user: COLLECTOR, password: 'new-password' });
  });

  it('refuses a short password', async () => {
    await renderApp({ url: '/change-password' });

    await submitChange(PASSWORD, 'short');

    expect(screen.getByText('Usa de 10 a 128 caracteres.')).toBeOnTheScreen();
  });

  it('reports a wrong current password', async () => {
    await renderApp({ url: '/change-password' });

    await submitChange('another-password', 'new-password');

    expect(await screen.findByRole('alert')).toHaveTextContent(/contraseña actual/);
  });

  it('reports that it needs a connection', async () => {
    await renderApp({ url: '/change-password', deviceSettings: { isOnline: false } });

    await submitChange(PASSWORD, 'new-password');

    expect(await screen.findByRole('alert')).toHaveTextContent(/conexión/);
  });
});

describe('identification card', () => {
  it('shows the collector and the company after a restart without a connection', async () => {
    const app = await renderApp({ url: '/profile', deviceSettings: { isOnline: false } });

    await restartApp(app, '/identification');
    await unlockApp();

    expect(await screen.findByText('Cobranza Ejemplo')).toBeOnTheScreen();
    expect(screen.getByText('Mariana Robles')).toBeOnTheScreen();
    expect(screen.getByText('55 5555 0100')).toBeOnTheScreen();
    expect(screen.getByText('quejas@example.com')).toBeOnTheScreen();
  });

  it('omits the company details that are not configured', async () => {
    const company = buildCompany({ name: null, phone: null, complaintsContact: null });

    await renderApp({ url: '/identification', company });

    expect(await screen.findByText('Mariana Robles')).toBeOnTheScreen();
    expect(screen.queryByText(/Verifica esta visita|Quejas/)).toBeNull();
  });
});
