import { AppState } from 'react-native';

import { lifecycle } from './lifecycle';

it.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
] as const)('reports the app state %s as %s', (appState, expected) => {
  const onChange = jest.fn();
  lifecycle.watchState(onChange);
  const [, emitState] = (AppState.addEventListener as jest.Mock).mock.lastCall;

  emitState(appState);

  expect(onChange).toHaveBeenCalledWith(expected);
});
