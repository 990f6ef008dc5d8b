import { runCli } from './cli/run-cli.js';
import { loadConfig } from './config/config.js';

// `npm run cli` starts in server/, and records in INIT_CWD where the operator typed it. Other npm
// scripts pass their own INIT_CWD down to any process, so it counts only for this script.
const npmDirectory = process.env.npm_lifecycle_event === 'cli' ? process.env.INIT_CWD : undefined;

process.exitCode = await runCli(process.argv.slice(2), {
  loadConfig,
  workingDirectory: npmDirectory ?? process.cwd(),
  stdin: process.stdin,
  stdout: process.stdout,
  stderr: process.stderr,
});
