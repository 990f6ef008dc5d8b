import { randomUUID } from 'node:crypto';

import { runCli } from '@/dev/backend/server';
import { DEMO_PASSWORD } from '@/dev/demo/accounts';
import type { UserRole } from '@/lib/api/generated';
import { getLocalDate } from '@/lib/domain/dates';

import { queryDatabase } from './database';

const TEMPLATE_EMAIL = 'template@e2e.example';

export interface TestUser {
  id: string;
  email: string;
  password: string;
  fullName: string;
  role: UserRole;
  supervisorId: string | null;
  timeZone: string;
}

export interface TestTeam {
  supervisor: TestUser;
  collector: TestUser;
  /** A second collector of the same supervisor. */
  colleague: TestUser;
  /** The date in the team's time zone. */
  today: string;
}

/** Test users copy this user's password hash, because a CLI call for each would take a second. */
export async function createTemplateUser(databaseUrl: string): Promise<void> {
  const options = [`--email=${TEMPLATE_EMAIL}`, '--name=Template', '--role=supervisor'];

  await runCli(databaseUrl, ['users', 'create', ...options, '--password-stdin'], DEMO_PASSWORD);
}

async function createUser(user: Omit<TestUser, 'id' | 'email' | 'password'>): Promise<TestUser> {
  const id = randomUUID();
  const email = `${user.role}.${id.slice(0, 8)}@e2e.example`;

  await queryDatabase(
    `insert into users (id, email, full_name, role, supervisor_id, time_zone, password_hash)
     select $1, $2, $3, $4, $5, $6, password_hash from users where email = $7`,
    [id, email, user.fullName, user.role, user.supervisorId, user.timeZone, TEMPLATE_EMAIL],
  );

  return { ...user, id, email, password: DEMO_PASSWORD };
}

/** Returns the fixed-offset zone in which the current hour is `localHour`. */
function findTimeZone(localHour: number): string {
  // Etc/GMT names count the hours behind UTC, here from -12 to +11.
  const hoursBehindUtc = ((new Date().getUTCHours() - localHour + 36) % 24) - 12;

  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

export async function createTeam(localHour: number): Promise<TestTeam> {
  const timeZone = findTimeZone(localHour);
  const supervisor = await createUser({
    fullName: 'Carmen Villaseñor',
    role: 'supervisor',
    supervisorId: null,
    timeZone,
  });
  const createCollector = (fullName: string) =>
    createUser({ fullName, role: 'collector', supervisorId: supervisor.id, timeZone });

  return {
    supervisor,
    collector: await createCollector('Mariana Robles'),
    colleague: await createCollector('Diego Paredes'),
    today: getLocalDate(Date.now(), timeZone),
  };
}
