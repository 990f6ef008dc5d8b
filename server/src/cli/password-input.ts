import { text } from 'node:stream/consumers';
import { passwordSchema } from '../auth/credentials.schemas.js';
import type { CliContext } from './cli-context.js';

/** Reads a password from a pipe or a file, without its final line break. */
export async function readPassword({ stdin }: CliContext): Promise<string> {
  if (stdin.isTTY) {
    throw new Error('--password-stdin needs a pipe or a file; a terminal would echo the password');
  }

  const password = (await text(stdin)).replace(/\r?\n$/, '');
  if (!passwordSchema.safeParse(password).success || /[\r\n]/.test(password)) {
    const { minLength, maxLength } = passwordSchema;

    throw new Error(`The password must be one line of ${minLength} to ${maxLength} characters`);
  }

  return password;
}
