import { describe, expect, it } from 'vitest';
import { routes, users } from '../../src/database/schema/index.js';
import { setUpCli } from '../cli/cli-support.js';
import { setUpApi } from '../support/api.js';
import { PASSWORD } from '../support/factories.js';
import { buildError, postProcedure, sendConcurrently } from '../support/requests.js';

const api = await setUpApi();
const { db, runCommand } = await setUpCli(api);

const ANA = 'ana@example.com';
const CREATE_ANA = `users create --email ${ANA} --name "Ana Robles" --role collector`;

function findPrintedPassword(stdout: string) {
  return /Password \(shown only once\): (\S+)/.exec(stdout)?.[1];
}

describe('users create', () => {
  it('prints a generated password that signs in', async () => {
    const { stdout } = await runCommand(CREATE_ANA);

    const response = await api.logIn(ANA, findPrintedPassword(stdout));

    expect(response.body.user).toMatchObject({ fullName: 'Ana Robles', role: 'collector' });
  });

  it('reads a password from standard input, without its line break', async () => {
    await runCommand(`${CREATE_ANA} --password-stdin`, 'una clave larga\r\n');

    expect(await api.logIn(ANA, 'una clave larga')).toMatchObject({ status: 200 });
  });

  it('does not print a password from standard input', async () => {
    const { stdout } = await runCommand(`${CREATE_ANA} --password-stdin`, 'una clave larga');

    expect(stdout).toBe(`Created collector ${ANA}.\n`);
  });

  it('stores the supervisor and the time zone', async () => {
    const supervisor = await api.createUser({ role: 'supervisor' });

    await runCommand(`${CREATE_ANA} --supervisor ${supervisor.email} --time-zone America/Cancun`);

    expect(await db.select().from(users)).toContainEqual(
      expect.objectContaining({
        email: ANA,
        supervisorId: supervisor.id,
        timeZone: 'America/Cancun',
      }),
    );
  });

  it.each([
    ['--email BETO@example.com', 'User beto@example.com already exists'],
    ['--email beto', 'Expected an email address'],
    ['--role admin', 'Allowed choices are collector, supervisor'],
    ['--name " "', 'Expected 1 to 120 characters'],
    ['--time-zone CST', 'Expected an IANA time zone'],
    ['--supervisor zoe@example.com', 'User zoe@example.com does not exist'],
    ['--supervisor beto@example.com', 'is a collector, not a supervisor'],
    ['--role supervisor --supervisor beto@example.com', 'Only a collector can have a supervisor'],
    ['--password una-clave-larga', "unknown option '--password'"],
    ['--password-stdin', 'The password must be one line of 10 to 128 characters'],
  ])('refuses %s', async (options, message) => {
    await api.createUser({ email: 'beto@example.com' });

    const result = await runCommand(`${CREATE_ANA} ${options}`, 'corta');

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(message) });
  });
});

describe('users list', () => {
  it('prints a table ordered by email', async () => {
    const supervisor = await api.createUser({
      email: 'sol@example.com',
      fullName: 'Sol Paz',
      role: 'supervisor',
    });
    await api.createUser({
      email: ANA,
      fullName: 'Ana',
      supervisorId: supervisor.id,
      active: false,
    });

    const { stdout } = await runCommand('users list');

    expect(stdout.trimEnd().split('\n')).toEqual([
      'EMAIL            NAME     ROLE        SUPERVISOR       TIME ZONE            STATUS',
      'ana@example.com  Ana      collector   sol@example.com  America/Mexico_City  disabled',
      'sol@example.com  Sol Paz  supervisor  -                America/Mexico_City  active',
    ]);
  });
});

describe('users update', () => {
  it.each([
    ['--name "Ana Soto"', { fullName: 'Ana Soto' }],
    ['--time-zone America/Tijuana', { timeZone: 'America/Tijuana' }],
  ])('with %s changes nothing else', async (options, changes) => {
    const user = await api.createUser();

    await runCommand(`users update --email ${user.email} ${options}`);

    expect(await db.select().from(users)).toEqual([{ ...user, ...changes }]);
  });

  it('moves a collector to another supervisor', async () => {
    const { collector } = await api.createAssignment();
    const newSupervisor = await api.createUser({ role: 'supervisor' });

    await runCommand(`users update --email ${collector.email} --supervisor ${newSupervisor.email}`);

    const response = await api.logIn(collector.email, PASSWORD);
    expect(response.body.user.supervisorId).toBe(newSupervisor.id);
  });

  it('refuses a disabled supervisor', async () => {
    await api.createUser({ email: ANA });
    const supervisor = await api.createUser({ role: 'supervisor', active: false });

    const { stderr } = await runCommand(
      `users update --email ${ANA} --supervisor ${supervisor.email}`,
    );

    expect(stderr).toBe(`error: Supervisor ${supervisor.email} is disabled\n`);
  });

  it("moves an open route's closing to midnight in the new time zone", async () => {
    const collector = await api.createUser();
    await api.createRoute(collector, { date: '2099-01-15' });

    await runCommand(`users update --email ${collector.email} --time-zone America/Tijuana`);

    expect(await db.select().from(routes)).toMatchObject([
      { closesAt: '2099-01-16T08:00:00.000Z' },
    ]);
  });

  it('refuses a call with nothing to change', async () => {
    const { stderr } = await runCommand(`users update --email ${ANA}`);

    expect(stderr).toContain('Nothing to update');
  });
});

describe('users disable and enable', () => {
  it("disable refuses the phone's next request", async () => {
    const { collector, visit } = await api.createAssignment();

    await runCommand(`users disable --email ${collector.email}`);

    expect(await postProcedure(collector, visit)).toMatchObject(
      buildError(403, 'account_disabled'),
    );
  });

  it('disable is reported to a phone whose token a password reset revoked', async () => {
    const { collector, visit } = await api.createAssignment();
    await runCommand(`users reset-password --email ${collector.email}`);

    await runCommand(`users disable --email ${collector.email}`);

    expect(await postProcedure(collector, visit)).toMatchObject(
      buildError(403, 'account_disabled'),
    );
  });

  it('enable lets the user sign in again', async () => {
    await api.createUser({ email: ANA, active: false });

    await runCommand(`users enable --email ${ANA}`);

    expect(await api.logIn(ANA, PASSWORD)).toMatchObject({ status: 200 });
  });

  it("enable does not revive a lost phone's token", async () => {
    const { collector, visit } = await api.createAssignment();
    await runCommand(`users disable --email ${collector.email}`);

    await runCommand(`users enable --email ${collector.email}`);

    expect(await postProcedure(collector, visit)).toMatchObject(buildError(401, 'unauthorized'));
  });
});

describe('users reset-password', () => {
  it('replaces the password with the printed one', async () => {
    await api.createUser({ email: ANA });

    const { stdout } = await runCommand(`users reset-password --email ${ANA}`);

    expect(await api.logIn(ANA, PASSWORD)).toMatchObject({ status: 401 });
    expect(await api.logIn(ANA, findPrintedPassword(stdout))).toMatchObject({ status: 200 });
  });

  it('lets a user who was throttled sign in at once', async () => {
    await api.createUser({ email: ANA });
    await sendConcurrently(10, () => api.logIn(ANA, 'forgotten password'));

    const { stdout } = await runCommand(`users reset-password --email ${ANA}`);

    expect(await api.logIn(ANA, findPrintedPassword(stdout))).toMatchObject({ status: 200 });
  });

  it("refuses the phone's next request", async () => {
    const { collector, visit } = await api.createAssignment();

    await runCommand(`users reset-password --email ${collector.email}`);

    expect(await postProcedure(collector, visit)).toMatchObject(buildError(401, 'unauthorized'));
  });
});

it.each(['list', 'update --name Zoe', 'disable', 'enable', 'reset-password'])(
  'users %s refuses an unknown email',
  async (command) => {
    const result = await runCommand(`users ${command} --email zoe@example.com`);

    expect(result).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: 'error: User zoe@example.com does not exist\n',
    });
  },
);
