import type { Readable, Writable } from 'node:stream';
import type { Config } from '../config/config.js';

/** What a command takes from its process. */
export interface CliContext {
  /** Called once a command runs, so that --help needs no configuration. */
  loadConfig: () => Config;
  workingDirectory: string;
  stdin: Readable & { isTTY?: boolean };
  stdout: Writable;
  stderr: Writable & { isTTY?: boolean };
}
