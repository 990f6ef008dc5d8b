import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in whether "ñ" is one code point or two, so passwords are normalized first.
const UNICODE_FORM = 'NFKC';

/** Hashes with the library's defaults: Argon2id, 19 MiB of memory, two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(UNICODE_FORM));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize(UNICODE_FORM));
}
