import { describe, expect, it } from 'vitest';
import { hashPassword, verifyPassword } from '../../src/auth/password.js';

describe('password hashing', () => {
  it('uses Argon2id', async () => {
    expect(await hashPassword('a long password')).toMatch(/^\$argon2id\$/);
  });

  it('treats composed and decomposed accents as the same password', async () => {
    const passwordHash = await hashPassword('contrase\u00F1a larga');

    expect(await verifyPassword(passwordHash, 'contrasen\u0303a larga')).toBe(true);
  });
});
