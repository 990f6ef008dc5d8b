import { Inject, Injectable } from '@nestjs/common';
import { and, eq, gt } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { UserRole } from '../auth/auth.schemas.js';
import { hashPassword } from '../auth/password.js';
import { type Database, runTransaction } from '../database/database.js';
import { DATABASE } from '../database/database.module.js';
import { NOW } from '../database/schema/columns.js';
import { routes, sessions, users } from '../database/schema/index.js';
import { buildClosingTime } from '../routes/closing-time.js';

interface UserChanges {
  fullName?: string;
  supervisorEmail?: string;
  timeZone?: string;
}

interface NewUser extends UserChanges {
  email: string;
  fullName: string;
  role: UserRole;
  password: string;
}

@Injectable()
export class UsersService {
  constructor(@Inject(DATABASE) private readonly db: Database) {}

  async createUser({ password, supervisorEmail, ...user }: NewUser): Promise<void> {
    const supervisorId = await this.findSupervisorId(user.role, supervisorEmail);

    const createdUsers = await this.db
      .insert(users)
      .values({ ...user, supervisorId, passwordHash: await hashPassword(password) })
      .onConflictDoNothing({ target: users.email })
      .returning({ id: users.id });

    if (createdUsers.length === 0) {
      throw new Error(`User ${user.email} already exists`);
    }
  }

  /** Lists every user, or only the one with `email`. */
  async listUsers(email?: string) {
    const user = email === undefined ? undefined : await this.getUser(email);
    const supervisors = alias(users, 'supervisors');

    return this.db
      .select({
        email: users.email,
        fullName: users.fullName,
        role: users.role,
        supervisorEmail: supervisors.email,
        timeZone: users.timeZone,
        active: users.active,
      })
      .from(users)
      .leftJoin(supervisors, eq(supervisors.id, users.supervisorId))
      .where(user && eq(users.id, user.id))
      .orderBy(users.email);
  }

  /** Throws unless the user exists and, if `expectedRole` is given, has that role. */
  async getUser(email: string, expectedRole?: UserRole) {
    const [user] = await this.db
      .select({ id: users.id, role: users.role, active: users.active })
      .from(users)
      .where(eq(users.email, email));

    if (!user) {
      throw new Error(`User ${email} does not exist`);
    }

    if (expectedRole && user.role !== expectedRole) {
      throw new Error(`User ${email} is a ${user.role}, not a ${expectedRole}`);
    }

    return user;
  }

  async updateUser(email: string, { fullName, supervisorEmail, timeZone }: UserChanges) {
    const { id, role } = await this.getUser(email);
    const supervisorId = await this.findSupervisorId(role, supervisorEmail);

    await runTransaction(this.db, async (transaction) => {
      await transaction
        .update(users)
        .set({ fullName, supervisorId, timeZone })
        .where(eq(users.id, id));

      if (timeZone !== undefined) {
        await transaction
          .update(routes)
          .set({ closesAt: buildClosingTime(routes.date, timeZone) })
          .where(and(eq(routes.collectorId, id), gt(routes.closesAt, NOW)));
      }
    });
  }

  /** Keeps the sessions, so that a phone gets "account disabled" and not a mere expiry. */
  async disableUser(email: string): Promise<void> {
    const { id } = await this.getUser(email);

    await this.db.update(users).set({ active: false }).where(eq(users.id, id));
  }

  /** Revokes the sessions from before the account was disabled: a lost phone may hold one. */
  async enableUser(email: string): Promise<void> {
    const { id, active } = await this.getUser(email);

    if (!active) {
      await this.updateAndRevokeSessions(id, { active: true });
    }
  }

  async resetPassword(email: string, password: string): Promise<void> {
    const { id } = await this.getUser(email);

    await this.updateAndRevokeSessions(id, { passwordHash: await hashPassword(password) });
  }

  /** Expires the sessions and keeps their rows, in case the account is disabled next. */
  private async updateAndRevokeSessions(id: string, changes: Partial<typeof users.$inferInsert>) {
    await runTransaction(this.db, async (transaction) => {
      await transaction.update(users).set(changes).where(eq(users.id, id));
      await transaction.update(sessions).set({ expiresAt: NOW }).where(eq(sessions.userId, id));
    });
  }

  private async findSupervisorId(role: UserRole, supervisorEmail?: string) {
    if (supervisorEmail === undefined) {
      return undefined;
    }

    if (role !== 'collector') {
      throw new Error('Only a collector can have a supervisor');
    }

    const supervisor = await this.getUser(supervisorEmail, 'supervisor');
    if (!supervisor.active) {
      throw new Error(`Supervisor ${supervisorEmail} is disabled`);
    }

    return supervisor.id;
  }
}
