import { type Command, Option } from 'commander';
import type { UserRole } from '../auth/auth.schemas.js';
import { userRole } from '../database/schema/index.js';
import { generatePassword } from '../users/generate-password.js';
import { UsersService } from '../users/users.service.js';
import { withApplication } from './application.js';
import type { CliContext } from './cli-context.js';
import { parseEmail, parseName, parseTimeZone } from './option-parsers.js';
import { printLine, printTable } from './output.js';
import { readPassword } from './password-input.js';

interface UserOptions {
  email: string;
}

interface PasswordOptions extends UserOptions {
  passwordStdin?: boolean;
}

interface UpdateOptions extends UserOptions {
  name?: string;
  supervisor?: string;
  timeZone?: string;
}

interface CreateOptions extends UpdateOptions, PasswordOptions {
  name: string;
  role: UserRole;
}

function withUsers<Result>(
  context: CliContext,
  work: (usersService: UsersService) => PromiseLike<Result>,
) {
  return withApplication(context, (application) => work(application.get(UsersService)));
}

async function createUser(context: CliContext, options: CreateOptions) {
  const { email, name: fullName, role, supervisor: supervisorEmail, timeZone } = options;
  const password = options.passwordStdin ? await readPassword(context) : generatePassword();

  await withUsers(context, (users) =>
    users.createUser({ email, fullName, role, supervisorEmail, timeZone, password }),
  );

  printLine(context, `Created ${role} ${email}.`);
  if (!options.passwordStdin) {
    printLine(context, `Password (shown only once): ${password}`);
  }
}

async function listUsers(context: CliContext, { email }: Partial<UserOptions>) {
  const listedUsers = await withUsers(context, (users) => users.listUsers(email));

  const header = ['EMAIL', 'NAME', 'ROLE', 'SUPERVISOR', 'TIME ZONE', 'STATUS'];
  const rows = listedUsers.map((user) => [
    user.email,
    user.fullName,
    user.role,
    user.supervisorEmail ?? '-',
    user.timeZone,
    user.active ? 'active' : 'disabled',
  ]);

  printTable(context, header, rows);
}

async function updateUser(context: CliContext, options: UpdateOptions) {
  const { email, name: fullName, supervisor: supervisorEmail, timeZone } = options;
  if (!fullName && !supervisorEmail && !timeZone) {
    throw new Error('Nothing to update; pass --name, --supervisor or --time-zone');
  }

  await withUsers(context, (users) =>
    users.updateUser(email, { fullName, supervisorEmail, timeZone }),
  );

  printLine(context, `Updated ${email}.`);
}

async function disableUser(context: CliContext, { email }: UserOptions) {
  await withUsers(context, (users) => users.disableUser(email));

  printLine(context, `Disabled ${email}.`);
}

async function enableUser(context: CliContext, { email }: UserOptions) {
  await withUsers(context, (users) => users.enableUser(email));

  printLine(context, `Enabled ${email}.`);
}

async function resetPassword(context: CliContext, { email, passwordStdin }: PasswordOptions) {
  const password = passwordStdin ? await readPassword(context) : generatePassword();

  await withUsers(context, (users) => users.resetPassword(email, password));

  printLine(context, `Reset the password of ${email} and revoked its sessions.`);
  if (!passwordStdin) {
    printLine(context, `Password (shown only once): ${password}`);
  }
}

export function addUserCommands(program: Command, context: CliContext): void {
  const usersCommand = program.command('users').description('manage staff accounts');
  const addCommand = (name: string, description: string) =>
    usersCommand
      .command(name)
      .description(description)
      .requiredOption('--email <email>', "the user's email", parseEmail);

  addCommand('create', 'create an account and print its generated password')
    .requiredOption('--name <name>', 'full name', parseName)
    .addOption(new Option('--role <role>').choices(userRole.enumValues).makeOptionMandatory())
    .option('--supervisor <email>', "the collector's supervisor", parseEmail)
    .option('--time-zone <zone>', 'IANA time zone (default: America/Mexico_City)', parseTimeZone)
    .option('--password-stdin', 'read the password from standard input')
    .action((options: CreateOptions) => createUser(context, options));

  usersCommand
    .command('list')
    .description('list the accounts')
    .option('--email <email>', 'list only this user', parseEmail)
    .action((options: Partial<UserOptions>) => listUsers(context, options));

  addCommand('update', 'change the name, the supervisor or the time zone')
    .option('--name <name>', 'full name', parseName)
    .option('--supervisor <email>', "the collector's supervisor", parseEmail)
    .option('--time-zone <zone>', 'IANA time zone', parseTimeZone)
    .action((options: UpdateOptions) => updateUser(context, options));

  addCommand('disable', "refuse the account's requests from now on").action(
    (options: UserOptions) => disableUser(context, options),
  );

  addCommand('enable', 'let a disabled account sign in again').action((options: UserOptions) =>
    enableUser(context, options),
  );

  addCommand('reset-password', 'set a new password and revoke every session')
    .option('--password-stdin', 'read the password from standard input')
    .action((options: PasswordOptions) => resetPassword(context, options));
}
