import { randomUUID } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { eq, lte, sql } from 'drizzle-orm';
import { type Database, getOnlyRow } from '../database/database.js';
import { DATABASE } from '../database/database.module.js';
import { NOW } from '../database/schema/columns.js';
import { passwordAttempts } from '../database/schema/index.js';
import { ApiException } from '../errors/api-exception.js';
import { hashPassword, verifyPassword } from './password.js';
import { computeSha256 } from './sha256.js';

const MAX_ATTEMPT_COUNT = 10;
const ATTEMPT_WINDOW = sql`interval '15 minutes'`;

interface PasswordAttempt {
  email: string;
  ipAddress: string;
  password: string;
  /** Undefined when no account has this email. */
  passwordHash: string | undefined;
}

/**
 * Limits guesses per account and IP address together. A limit per address would lock out a whole
 * office, and a limit per account would let anyone lock out a collector.
 */
@Injectable()
export class PasswordThrottleService {
  /** Verified for an unknown email, so that response time does not reveal which accounts exist. */
  private readonly dummyPasswordHash = hashPassword(randomUUID());

  constructor(@Inject(DATABASE) private readonly db: Database) {}

  async verifyAttempt({
    email,
    ipAddress,
    password,
    passwordHash,
  }: PasswordAttempt): Promise<boolean> {
    // With passwordHash in the key, a password reset also restarts the count.
    const keyHash = computeSha256([ipAddress, email, passwordHash].join(' '));

    // The attempt is counted before it is verified, so parallel guesses cannot exceed the limit.
    if ((await this.incrementAttemptCount(keyHash)) > MAX_ATTEMPT_COUNT) {
      throw new ApiException('too_many_attempts');
    }

    const isCorrect = await verifyPassword(
      passwordHash ?? (await this.dummyPasswordHash),
      password,
    );
    if (isCorrect) {
      await this.db.delete(passwordAttempts).where(eq(passwordAttempts.keyHash, keyHash));
    }

    return isCorrect;
  }

  private async incrementAttemptCount(keyHash: string): Promise<number> {
    await this.db.delete(passwordAttempts).where(lte(passwordAttempts.expiresAt, NOW));

    const { attemptCount } = await this.db
      .insert(passwordAttempts)
      .values({ keyHash, attemptCount: 1, expiresAt: sql`now() + ${ATTEMPT_WINDOW}` })
      .onConflictDoUpdate({
        target: passwordAttempts.keyHash,
        set: { attemptCount: sql`${passwordAttempts.attemptCount} + 1` },
      })
      .returning()
      .then(getOnlyRow);

    return attemptCount;
  }
}
