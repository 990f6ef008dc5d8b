import { screen } from '@testing-library/react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

import { enterCapacity, renderOfferScreen } from '../offer-actions';

it('offers no save while the keyboard is open', async () => {
  const keyboardState = { ...KeyboardController.state(), isVisible: true };
  jest.mocked(useKeyboardState).mockImplementation((selector) => selector?.(keyboardState));
  await renderOfferScreen();

  await enterCapacity('10');

  expect(screen.getByRole('button', { name: 'Ver opciones' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Registrar sin solución' })).toBeNull();
});
