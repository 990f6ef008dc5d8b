import { DEMO_ACCOUNTS, DEMO_EMAIL_DOMAIN, DEMO_TIME_ZONE, type DemoAccount } from './accounts';
import { getDatabaseName, queryRows } from '../backend/postgres';
import { runCli } from '../backend/server';
import { SetupError } from '../setup-error';

/** Also accepts a database that has not been migrated. */
async function listUserEmails(databaseUrl: string): Promise<string[]> {
  const tables = await queryRows(databaseUrl, `select where to_regclass('users') is not null`);

  if (tables.length === 0) {
    return [];
  }

  const users = await queryRows<{ email: string }>(databaseUrl, 'select email from users');

  return users.map((user) => user.email);
}

/** Keeps accounts with a published password out of a database that is in real use. */
export async function assertOnlyDemoUsers(databaseUrl: string): Promise<void> {
  const emails = await listUserEmails(databaseUrl);

  if (emails.some((email) => !email.endsWith(`@${DEMO_EMAIL_DOMAIN}`))) {
    throw new SetupError(
      `Database "${getDatabaseName(databaseUrl)}" has users outside @${DEMO_EMAIL_DOMAIN}, so it gets no demo data. Set DATABASE_URL to a new database name.`,
    );
  }
}

async function createAccount(databaseUrl: string, account: DemoAccount): Promise<void> {
  const options = [
    `--email=${account.email}`,
    `--name=${account.fullName}`,
    `--role=${account.role}`,
    `--time-zone=${DEMO_TIME_ZONE}`,
    ...(account.supervisor ? [`--supervisor=${account.supervisor.email}`] : []),
  ];

  await runCli(databaseUrl, ['users', 'create', ...options, '--password-stdin'], account.password);
}

/** The load signs in as each account, so it undoes a changed password and a disabled account. */
async function restoreAccount(
  databaseUrl: string,
  { email, password }: DemoAccount,
): Promise<void> {
  await runCli(
    databaseUrl,
    ['users', 'reset-password', `--email=${email}`, '--password-stdin'],
    password,
  );
  await runCli(databaseUrl, ['users', 'enable', `--email=${email}`]);
}

export async function loadAccounts(databaseUrl: string): Promise<void> {
  const existingEmails = await listUserEmails(databaseUrl);
  const accounts = Object.values(DEMO_ACCOUNTS);

  async function loadAccount(account: DemoAccount): Promise<void> {
    if (existingEmails.includes(account.email)) {
      await restoreAccount(databaseUrl, account);
    } else {
      await createAccount(databaseUrl, account);
    }

    if (!account.isActive) {
      await runCli(databaseUrl, ['users', 'disable', `--email=${account.email}`]);
    }
  }

  await Promise.all(accounts.filter(({ role }) => role === 'supervisor').map(loadAccount));
  await Promise.all(accounts.filter(({ role }) => role === 'collector').map(loadAccount));
}
