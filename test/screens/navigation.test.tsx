import { readdirSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { COLLECTOR, SUPERVISOR } from '../accounts';
import { mountApp, renderApp } from '../render-app';
import { createTestApp } from '../test-app';
import { pressButton } from '../user-actions';

const ROUTE_URLS = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((path) => path.endsWith('.tsx') && !/[_+]/.test(path))
  .map((path) => `/${path.replace(/\(\w+\)\/|\/?index|\.tsx/g, '').replace(/\[\w+\]/g, '1')}`);

it.each(ROUTE_URLS)('redirects %s to the sign-in screen when signed out', async (url) => {
  await renderApp({ user: null, url });

  expect(await screen.findByRole('heading', { name: 'Inicia sesión' })).toBeOnTheScreen();
});

it.each([
  { user: COLLECTOR, url: '/team', tabName: 'Ruta' },
  { user: COLLECTOR, url: '/collector/1', tabName: 'Ruta' },
  { user: COLLECTOR, url: '/sign-in', tabName: 'Ruta' },
  { user: SUPERVISOR, url: '/sync', tabName: 'Equipo' },
  { user: SUPERVISOR, url: '/visit/1/procedure', tabName: 'Equipo' },
])('redirects a $user.role from $url to the $tabName tab', async ({ user, url, tabName }) => {
  await renderApp({ user, url });

  expect(await screen.findByLabelText(tabName)).toBeSelected();
});

it('leads from an unknown URL to the tabs', async () => {
  await renderApp({ url: '/unknown' });

  await pressButton('Ir al inicio');

  expect(await screen.findByLabelText('Perfil')).toBeOnTheScreen();
});

it('hides the app in the app switcher', async () => {
  const { device } = await renderApp();

  expect(device.getState().isPrivacyScreenEnabled).toBe(true);
});

it('recovers from a rendering error on retry', async () => {
  const app = await createTestApp();
  jest.spyOn(app.services.system, 'enablePrivacyScreen').mockImplementationOnce(() => {
    throw new Error('Rendering failed');
  });
  await mountApp(app);
  jest.mocked(console.error).mockClear();

  await pressButton('Reintentar');

  expect(await screen.findByLabelText('Perfil')).toBeOnTheScreen();
});
