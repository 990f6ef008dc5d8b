import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Platform } from 'react-native';

import { PASSWORD, SECOND_COLLECTOR } from '../accounts';
import { createAppWithQueue } from '../queued-work';
import { mountApp, renderApp, restartApp } from '../render-app';
import type { TestApp } from '../test-app';
import { fillField, pressButton, submitSignIn, unlockApp, updateDevice } from '../user-actions';

const LOCK_TITLE = 'Aldaba está bloqueada';
const OFFER_TITLE = 'Desbloquea con tu huella o tu rostro';

async function leaveAppForMinutes(app: TestApp, minuteCount: number) {
  await updateDevice(app, { lifecycleState: 'background' });
  jest.setSystemTime(Date.now() + minuteCount * 60_000);
  await updateDevice(app, { lifecycleState: 'active' });
}

describe('lock', () => {
  it('does not mount the target of a deep link on a cold start', async () => {
    const app = await renderApp({ url: '/profile' });

    await restartApp(app, '/identification');

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('Identificación', { includeHiddenElements: true })).toBeNull();
  });

  it('opens the target of a deep link after the unlock', async () => {
    await restartApp(await renderApp({ url: '/profile' }), '/identification');

    await unlockApp();

    expect(await screen.findByText('Identificación')).toBeOnTheScreen();
  });

  it('hides a route that is opened during the lock', async () => {
    await leaveAppForMinutes(await renderApp({ url: '/profile' }), 5);

    await act(() => router.push('/identification'));

    expect(screen.getByText('Identificación', { includeHiddenElements: true })).not.toBeVisible();
  });

  it('hides an open sheet', async () => {
    const app = await renderApp({ url: '/profile' });
    await pressButton(/Cerrar sesión/);
    const sheetTitle = await screen.findByText('¿Cerrar sesión?');

    await leaveAppForMinutes(app, 5);

    expect(sheetTitle).not.toBeVisible();
  });

  it('keeps the content of the form beneath', async () => {
    const app = await renderApp({ url: '/change-password' });
    await fillField('Contraseña nueva', 'half-typed');

    await leaveAppForMinutes(app, 5);
    await unlockApp();

    expect(await screen.findByLabelText('Contraseña nueva')).toHaveDisplayValue('half-typed');
  });

  it("consumes Android's back button", async () => {
    const app = await renderApp({ url: '/profile' });
    const addListener = jest.spyOn(BackHandler, 'addEventListener');

    await leaveAppForMinutes(app, 5);

    const handleBackPress = addListener.mock.lastCall?.[1];
    expect(handleBackPress?.({ type: 'hardwareBackPress', timeStamp: 0 })).toBe(true);
  });

  it("leaves the app on Android's back button", async () => {
    const app = await renderApp({ url: '/profile' });
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await leaveAppForMinutes(app, 5);

    addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });

    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  it('uses `display: none` only where that keeps the native views', async () => {
    await leaveAppForMinutes(await renderApp({ url: '/profile' }), 5);

    const routes = screen.getByTestId('routes', { includeHiddenElements: true });
    expect(routes.props.style.display === 'none').toBe(Platform.OS === 'android');
  });

  it('clears a password that was typed before the lock', async () => {
    const app = await renderApp({ url: '/profile' });
    await act(() => app.authStore.requestSignIn());
    await fillField('Contraseña', PASSWORD);

    await leaveAppForMinutes(app, 5);

    expect(screen.getByLabelText('Contraseña')).toHaveDisplayValue('');
  });

  it('reports a wrong password', async () => {
    await leaveAppForMinutes(await renderApp({ url: '/profile' }), 5);

    await unlockApp('another-password');

    expect(await screen.findByText('Contraseña incorrecta.')).toBeOnTheScreen();
  });

  it("shows a second user nothing of the first user's work", async () => {
    const app = await createAppWithQueue();
    await mountApp(app, '/sync');
    await screen.findByText(/Acreditado 1/);
    await leaveAppForMinutes(app, 5);

    await pressButton('Usar otra cuenta');
    await updateDevice(app, { isOnline: true });
    await submitSignIn(SECOND_COLLECTOR.email);

    expect(await screen.findByText('No hay ruta descargada para hoy')).toBeOnTheScreen();
    expect(screen.queryByText(/Acreditado 1/, { includeHiddenElements: true })).toBeNull();
  });
});

describe('biometric unlock', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await renderApp({ url: '/profile', deviceSettings: { isBiometricAvailable: true } });
  });

  async function answerOffer(buttonName: string) {
    await restartApp(app, '/profile');
    await unlockApp();
    await pressButton(buttonName);
  }

  it('is not offered on the first launch', async () => {
    await screen.findByText('Mostrar identificación');

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('is offered after the password on the second launch', async () => {
    await restartApp(app);

    await unlockApp();

    expect(await screen.findByText(OFFER_TITLE)).toBeOnTheScreen();
  });

  it('is not offered again once declined', async () => {
    await answerOffer('Ahora no');

    await restartApp(app, '/profile');
    await unlockApp();

    expect(await screen.findByText('Mostrar identificación')).toBeOnTheScreen();
  });

  it('unlocks a later launch without the password', async () => {
    await answerOffer('Activar');

    await restartApp(app, '/profile');

    expect(await screen.findByText('Mostrar identificación')).toBeOnTheScreen();
  });

  it('leaves the password field when the user is not recognized', async () => {
    await answerOffer('Activar');
    app.device.setState({ isBiometricRecognized: false, biometricPromptCount: 0 });

    await restartApp(app, '/profile');
    await waitFor(() => expect(app.device.getState().biometricPromptCount).toBe(1));

    expect(screen.getByLabelText('Contraseña')).toBeOnTheScreen();
  });
});
