import { randomBytes } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq, lte, ne, sql } from 'drizzle-orm';
import { type Database, getOnlyRow, type Transaction } from '../database/database.js';
import { DATABASE } from '../database/database.module.js';
import { NOW } from '../database/schema/columns.js';
import { sessions, users } from '../database/schema/index.js';
import { ApiException } from '../errors/api-exception.js';
import type { Caller } from './caller.js';
import { computeSha256 } from './sha256.js';

const TOKEN_BYTE_COUNT = 32;
const SESSION_DURATION = sql`interval '12 hours'`;

const isExpired = lte(sessions.expiresAt, NOW).mapWith(Boolean);

@Injectable()
export class SessionsService {
  private readonly sessionQuery;

  constructor(@Inject(DATABASE) private readonly db: Database) {
    this.sessionQuery = db
      .select({
        userId: users.id,
        fullName: users.fullName,
        role: users.role,
        active: users.active,
        isExpired,
      })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
      .prepare('find_session');
  }

  async createSession(userId: string): Promise<{ token: string; expiresAt: string }> {
    await this.db.delete(sessions).where(and(eq(sessions.userId, userId), isExpired));

    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    const { expiresAt } = await this.db
      .insert(sessions)
      .values({
        tokenHash: computeSha256(token),
        userId,
        expiresAt: sql`now() + ${SESSION_DURATION}`,
      })
      .returning()
      .then(getOnlyRow);

    return { token, expiresAt };
  }

  async authenticateToken(token: string): Promise<Caller> {
    const tokenHash = computeSha256(token);
    const [session] = await this.sessionQuery.execute({ tokenHash });

    // Checked before expiry, because this answer makes a lost phone give up offline sign-in.
    if (session?.active === false) {
      throw new ApiException('account_disabled');
    }

    if (session === undefined || session.isExpired) {
      throw new ApiException('unauthorized');
    }

    return { id: session.userId, fullName: session.fullName, role: session.role, tokenHash };
  }

  async revokeSession(caller: Caller): Promise<void> {
    await this.db.delete(sessions).where(eq(sessions.tokenHash, caller.tokenHash));
  }

  async revokeOtherSessions(transaction: Transaction, caller: Caller): Promise<void> {
    await transaction
      .delete(sessions)
      .where(and(eq(sessions.userId, caller.id), ne(sessions.tokenHash, caller.tokenHash)));
  }
}
