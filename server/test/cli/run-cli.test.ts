import { PassThrough, Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished } from 'vitest';
import type { CliContext } from '../../src/cli/cli-context.js';
import { runCli } from '../../src/cli/run-cli.js';
import { parseConfig } from '../../src/config/config.js';
import { createTemporaryDatabase } from '../support/temporary-database.js';
import { createCommandRunner, getSamplePath, setUpCli } from './cli-support.js';

const { config, directory, runCommand } = await setUpCli();

function buildContext(overrides: Partial<CliContext>) {
  return {
    loadConfig: () => config,
    workingDirectory: directory,
    stdin: Readable.from(''),
    stdout: new PassThrough(),
    stderr: new PassThrough(),
    ...overrides,
  };
}

describe('the CLI', () => {
  it('prints help without a configured database', async () => {
    const context = buildContext({ loadConfig: () => parseConfig({}) });

    expect(await runCli(['import', 'credits', '--help'], context)).toBe(0);
  });

  it('gives the command to run when the database is not migrated', async () => {
    const emptyDatabase = await createTemporaryDatabase();
    onTestFinished(emptyDatabase.drop);

    const { stderr } = await createCommandRunner(emptyDatabase.config, directory)('users list');

    expect(stderr).toContain('run cli -- db migrate');
  });

  it('reports a missing file in one line, with its resolved path', async () => {
    const result = await runCommand('import credits absent.csv');

    expect(result).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: `error: ENOENT: no such file or directory, stat '${directory}/absent.csv'\n`,
    });
  });

  it('shows progress on a terminal', async () => {
    const terminal = Object.assign(new PassThrough(), { isTTY: true });

    await runCli(
      ['import', 'credits', getSamplePath('credits')],
      buildContext({ stderr: terminal }),
    );

    expect(await text(terminal.end())).toContain('Writing 3 rows');
  });

  it('writes no progress to a pipe', async () => {
    const result = await runCommand(`import credits "${getSamplePath('credits')}"`);

    expect(result).toMatchObject({ exitCode: 0, stderr: '' });
  });
});
