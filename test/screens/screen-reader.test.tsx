import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { COLLECTOR } from '../accounts';
import { renderApp } from '../render-app';
import { pressButton, submitSignIn } from '../user-actions';

it('skips the screen beneath an open sheet', async () => {
  await renderApp({ url: '/profile' });

  await pressButton(/Cerrar sesión/);
  await screen.findByText('¿Cerrar sesión?');

  expect(screen.queryByText('Mostrar identificación')).toBeNull();
});

it('reads the screen again after the sheet closes', async () => {
  await renderApp({ url: '/profile' });
  await pressButton(/Cerrar sesión/);

  await pressButton('Cancelar');

  expect(await screen.findByText('Mostrar identificación')).toBeOnTheScreen();
});

it.each([
  { password: '', expected: 'Escribe tu contraseña.' },
  { password: 'another-password', expected: 'Correo o contraseña incorrectos.' },
])('announces the error $expected', async ({ password, expected }) => {
  await renderApp({ user: null });

  await submitSignIn(COLLECTOR.email, password);

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expected),
  );
});
