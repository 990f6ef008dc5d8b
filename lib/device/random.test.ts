import { random } from './random';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes: Uint8Array) => bytes.fill(7) }));

it('takes its bytes from getRandomValues, which never falls back to Math.random', () => {
  expect([...random.getRandomBytes(4)]).toEqual([7, 7, 7, 7]);
});
