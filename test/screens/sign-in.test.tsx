import { fireEvent, screen } from '@testing-library/react-native';

import { COLLECTOR, PASSWORD, SUPERVISOR } from '../accounts';
import { renderApp, restartApp } from '../render-app';
import { pressButton, submitSignIn } from '../user-actions';

it.each([
  { user: COLLECTOR, tabName: 'Ruta' },
  { user: SUPERVISOR, tabName: 'Equipo' },
])('opens the $tabName tab after a $user.role signs in', async ({ user, tabName }) => {
  await renderApp({ user: null });

  await submitSignIn(user.email);

  expect(await screen.findByLabelText(tabName)).toBeSelected();
});

it('accepts an email with spaces and capitals', async () => {
  await renderApp({ user: null });

  await submitSignIn(' Mariana@Example.com ');

  expect(await screen.findByLabelText('Perfil')).toBeOnTheScreen();
});

it('reports wrong credentials', async () => {
  await renderApp({ user: null });

  await submitSignIn(COLLECTOR.email, 'another-password');

  expect(await screen.findByText('Correo o contraseña incorrectos.')).toBeOnTheScreen();
});

it('reports a disabled account', async () => {
  const { server } = await renderApp({ user: null });
  server.disableUser(COLLECTOR.id);

  await submitSignIn(COLLECTOR.email);

  expect(await screen.findByText(/^Cuenta desactivada/)).toBeOnTheScreen();
});

it('reports no connection when no session is cached', async () => {
  await renderApp({ user: null, deviceSettings: { isOnline: false } });

  await submitSignIn(COLLECTOR.email);

  expect(await screen.findByText(/^Sin conexión.*72 h/)).toBeOnTheScreen();
});

it('reports a server error', async () => {
  const { server } = await renderApp({ user: null });
  server.setFault(500);

  await submitSignIn(COLLECTOR.email);

  expect(await screen.findByText(/^El servidor tuvo un problema/)).toBeOnTheScreen();
});

it.each([
  { email: 'mariana', password: PASSWORD, message: 'Escribe tu correo completo.' },
  { email: COLLECTOR.email, password: '', message: 'Escribe tu contraseña.' },
])('shows "$message" without asking the server', async ({ email, password, message }) => {
  const { server } = await renderApp({ user: null });

  await submitSignIn(email, password);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

it('reveals the password on request', async () => {
  await renderApp({ user: null });

  await pressButton('Mostrar contraseña');

  expect(screen.getByLabelText('Contraseña')).toHaveProp('secureTextEntry', false);
});

it('keeps the chosen language after a restart', async () => {
  const app = await renderApp({ user: null });
  await fireEvent.press(await screen.findByRole('radio', { name: 'English' }));

  await restartApp(app);

  expect(await screen.findByText('Use your work email.')).toBeOnTheScreen();
});
