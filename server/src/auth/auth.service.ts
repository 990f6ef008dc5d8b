import { Inject, Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { type Config, getContactHours } from '../config/config.js';
import { CONFIG } from '../config/config.module.js';
import { type Database, getOnlyRow, runTransaction } from '../database/database.js';
import { DATABASE } from '../database/database.module.js';
import { users } from '../database/schema/index.js';
import { ApiException } from '../errors/api-exception.js';
import type { Company, LoginRequest, PasswordChangeRequest, Session } from './auth.schemas.js';
import type { Caller } from './caller.js';
import { PasswordThrottleService } from './password-throttle.service.js';
import { hashPassword } from './password.js';
import { SessionsService } from './sessions.service.js';

const supervisors = alias(users, 'supervisors');

type Account = typeof users.$inferSelect;

@Injectable()
export class AuthService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    @Inject(DATABASE) private readonly db: Database,
    private readonly sessions: SessionsService,
    private readonly throttle: PasswordThrottleService,
  ) {}

  async logIn({ email, password }: LoginRequest, ipAddress: string): Promise<Session> {
    const [account] = await this.db.select().from(users).where(eq(users.email, email));

    const isCorrect = await this.throttle.verifyAttempt({
      email,
      ipAddress,
      password,
      passwordHash: account?.passwordHash,
    });
    if (account === undefined || !isCorrect) {
      throw new ApiException('wrong_credentials');
    }

    if (!account.active) {
      throw new ApiException('account_disabled');
    }

    const { token, expiresAt } = await this.sessions.createSession(account.id);
    await this.assertPasswordUnchanged(account);

    return { token, expiresAt, user: await this.getUser(account.id), company: this.getCompany() };
  }

  async changePassword(
    caller: Caller,
    request: PasswordChangeRequest,
    ipAddress: string,
  ): Promise<void> {
    const account = await this.db
      .select()
      .from(users)
      .where(eq(users.id, caller.id))
      .then(getOnlyRow);

    const isCorrect = await this.throttle.verifyAttempt({
      email: account.email,
      ipAddress,
      password: request.currentPassword,
      passwordHash: account.passwordHash,
    });
    if (!isCorrect) {
      throw new ApiException('wrong_current_password');
    }

    const passwordHash = await hashPassword(request.newPassword);
    await runTransaction(this.db, async (transaction) => {
      const { rowCount } = await transaction
        .update(users)
        .set({ passwordHash })
        .where(buildSamePasswordCondition(account));
      if (rowCount === 0) {
        throw new ApiException('wrong_current_password');
      }

      await this.sessions.revokeOtherSessions(transaction, caller);
    });
  }

  /**
   * A password change revokes only the sessions that exist by then, so a new session is checked
   * against it afterwards. The lock waits for a change that has not committed yet.
   */
  private async assertPasswordUnchanged(account: Account): Promise<void> {
    const [user] = await this.db
      .select({ id: users.id })
      .from(users)
      .where(buildSamePasswordCondition(account))
      .for('share');

    if (user === undefined) {
      throw new ApiException('wrong_credentials');
    }
  }

  private getUser(userId: string): Promise<Session['user']> {
    return this.db
      .select({
        id: users.id,
        email: users.email,
        fullName: users.fullName,
        role: users.role,
        supervisorId: users.supervisorId,
        supervisorName: supervisors.fullName,
        active: users.active,
        timeZone: users.timeZone,
      })
      .from(users)
      .leftJoin(supervisors, eq(supervisors.id, users.supervisorId))
      .where(eq(users.id, userId))
      .then(getOnlyRow);
  }

  private getCompany(): Company {
    return {
      name: this.config.COMPANY_NAME,
      phone: this.config.COMPANY_PHONE,
      complaintsContact: this.config.COMPLAINTS_CONTACT,
      contactHours: getContactHours(this.config),
    };
  }
}

/** Matches the account's row unless its password has changed since `account` was read. */
function buildSamePasswordCondition(account: Account) {
  return and(eq(users.id, account.id), eq(users.passwordHash, account.passwordHash));
}
