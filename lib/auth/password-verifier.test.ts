import { webCryptoRandom } from '@/dev/fakes/random';

import { createPasswordVerifier, verifyPassword } from './password-verifier';

it.each([
  { password: 'contraseña-1', expected: true },
  { password: 'contrasena-1', expected: false },
])('returns $expected for $password against contraseña-1', async ({ password, expected }) => {
  const verifier = await createPasswordVerifier('contraseña-1', webCryptoRandom);

  expect(await verifyPassword(password, verifier)).toBe(expected);
});

it('derives different hashes from the same password', async () => {
  const firstVerifier = await createPasswordVerifier('contraseña-1', webCryptoRandom);
  const secondVerifier = await createPasswordVerifier('contraseña-1', webCryptoRandom);

  expect(firstVerifier.hashHex).not.toBe(secondVerifier.hashHex);
});
