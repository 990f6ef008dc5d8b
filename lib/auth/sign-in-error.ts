import type { OfflineRefusal } from './credentials';

export type SignInErrorCode =
  | OfflineRefusal
  | 'wrong_credentials'
  | 'account_disabled'
  | 'too_many_attempts'
  | 'still_offline'
  | 'server_error';

export class SignInError extends Error {
  override readonly name = 'SignInError';

  constructor(readonly code: SignInErrorCode) {
    super(`Sign-in was refused with code ${code}`);
  }
}
