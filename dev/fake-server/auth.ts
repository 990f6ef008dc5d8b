import { randomUUID } from 'node:crypto';

import type { Session } from '@/lib/api/generated';
import { zLoginRequest, zPasswordChangeRequest } from '@/lib/api/generated/zod.gen';

import type { FakeAccount, FakeData } from './data';
import { HttpError, type Call } from './endpoint';

const TOKEN_LIFETIME_MS = 12 * 60 * 60 * 1000;

function requireActiveAccount(account: FakeAccount | undefined, codeIfAbsent: string): FakeAccount {
  if (!account) {
    throw new HttpError(401, codeIfAbsent);
  }

  if (!account.user.active) {
    throw new HttpError(403, 'account_disabled');
  }

  return account;
}

export function issueToken(data: FakeData, userId: string): string {
  const token = randomUUID();
  data.userIdByToken.set(token, userId);

  return token;
}

export function authenticateToken(data: FakeData, token: string | null): FakeAccount {
  const userId = token && data.userIdByToken.get(token);

  return requireActiveAccount(
    data.accounts.find(({ user }) => user.id === userId),
    'unauthorized',
  );
}

export function logIn(data: FakeData, body: unknown): Session {
  const request = zLoginRequest.parse(body);
  const email = request.email.trim().toLowerCase();
  const account = data.accounts.find(
    ({ user, password }) => user.email === email && password === request.password,
  );
  const { user } = requireActiveAccount(account, 'wrong_credentials');

  return {
    token: issueToken(data, user.id),
    expiresAt: new Date(Date.now() + TOKEN_LIFETIME_MS).toISOString(),
    user,
    company: data.company,
  };
}

export function logOut({ data, token }: Call): void {
  data.userIdByToken.delete(token ?? '');
}

export function changePassword({ account, body }: Call): void {
  const { currentPassword, newPassword } = zPasswordChangeRequest.parse(body);

  if (currentPassword !== account.password) {
    throw new HttpError(400, 'wrong_current_password');
  }

  account.password = newPassword;
}
