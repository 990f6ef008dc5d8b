import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, NOW } from './columns.js';

export const userRole = pgEnum('user_role', ['collector', 'supervisor']);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    fullName: text().notNull(),
    role: userRole().notNull(),
    supervisorId: uuid().references((): AnyPgColumn => users.id),
    active: boolean().notNull().default(true),
    timeZone: text().notNull().default('America/Mexico_City'),
    passwordHash: text().notNull(),
    createdAt: instant().notNull().default(NOW),
  },
  (table) => [
    index('users_supervisor_index').on(table.supervisorId),
    check('users_email_lowercase', sql`${table.email} = lower(${table.email})`),
    check(
      'users_supervisor_of_collector',
      sql`${table.role} = 'collector' or ${table.supervisorId} is null`,
    ),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: instant().notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

/** Password attempts since the last correct one, stored here so that all instances share them. */
export const passwordAttempts = pgTable(
  'password_attempts',
  {
    /** SHA-256 of the IP address, the email and the password hash. */
    keyHash: text().primaryKey(),
    attemptCount: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('password_attempts_expiry_index').on(table.expiresAt)],
);
