import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(),
}));

const netInfo = jest.requireMock('@react-native-community/netinfo');

it('switches off the reachability probe', () => {
  createConnectivity();

  expect(netInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

// Without its probe, NetInfo always reports isInternetReachable as false on iOS.
it.each([
  [true, true],
  [null, true],
  [false, false],
])('reads isConnected %p as online %p', async (isConnected, expected) => {
  netInfo.refresh.mockResolvedValue({ isConnected, isInternetReachable: false });

  expect(await createConnectivity().isOnline()).toBe(expected);
});

it('reports only the changes between online and offline', () => {
  const onChange = jest.fn();
  createConnectivity().watchConnectivity(onChange);
  const [emitState] = netInfo.addEventListener.mock.lastCall;

  emitState({ isConnected: true, type: 'wifi' });
  emitState({ isConnected: true, type: 'cellular' });
  emitState({ isConnected: false, type: 'none' });
  emitState({ isConnected: true, type: 'cellular' });

  expect(onChange.mock.calls).toEqual([[false], [true]]);
});
