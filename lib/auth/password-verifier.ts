import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import type { RandomService } from '@/lib/device/services';

// Hermes has no JIT, so a higher count would delay every unlock. The verifier's main protection is
// the secure store that holds it.
const ITERATION_COUNT = 10_000;
const YIELD_INTERVAL_MS = 50;
const SALT_BYTE_COUNT = 16;

export const passwordVerifierSchema = z.object({ saltHex: z.string(), hashHex: z.string() });

export type PasswordVerifier = z.infer<typeof passwordVerifierSchema>;

async function hashPassword(password: string, saltHex: string): Promise<string> {
  const hash = await pbkdf2Async(sha256, password, hexToBytes(saltHex), {
    c: ITERATION_COUNT,
    asyncTick: YIELD_INTERVAL_MS,
  });

  return bytesToHex(hash);
}

export async function createPasswordVerifier(
  password: string,
  random: RandomService,
): Promise<PasswordVerifier> {
  const saltHex = bytesToHex(random.getRandomBytes(SALT_BYTE_COUNT));

  return { saltHex, hashHex: await hashPassword(password, saltHex) };
}

export async function verifyPassword(
  password: string,
  verifier: PasswordVerifier | null,
): Promise<boolean> {
  return verifier !== null && (await hashPassword(password, verifier.saltHex)) === verifier.hashHex;
}
