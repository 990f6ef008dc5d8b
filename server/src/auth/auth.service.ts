import { randomUUID } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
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

@Injectable()
export class AuthService {
  /** Verified for an unknown email, so that response time does not reveal which accounts exist. */
  private readonly dummyPasswordHash = hashPassword(randomUUID());

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    @Inject(DATABASE) private readonly db: Database,
    private readonly sessions: SessionsService,
    private readonly throttle: PasswordThrottleService,
  ) {}

  async logIn({ email, password }: LoginRequest, ipAddress: string): Promise<Session> {
    const [account] = await this.db.select().from(users).where(eq(users.email, email));
    const passwordHash = account?.passwordHash ?? (await this.dummyPasswordHash);

    const isCorrect = await this.throttle.verifyAttempt({
      email,
      ipAddress,
      password,
      passwordHash,
    });
    if (account === undefined || !isCorrect) {
      throw new ApiException('wrong_credentials');
    }

    if (!account.active) {
      throw new ApiException('account_disabled');
    }

    const { token, expiresAt } = await this.sessions.createSession(account.id);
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
      await transaction.update(users).set({ passwordHash }).where(eq(users.id, caller.id));
      await this.sessions.revokeOtherSessions(transaction, caller);
    });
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
