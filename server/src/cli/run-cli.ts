import { Command, CommanderError } from 'commander';
import { DrizzleQueryError } from 'drizzle-orm';
import type { CliContext } from './cli-context.js';
import { addDatabaseCommands } from './database.commands.js';
import { addExportCommands } from './export.commands.js';
import { addImportCommands } from './import.commands.js';
import { addRouteCommands } from './route.commands.js';
import { addUserCommands } from './user.commands.js';

function describeError(error: unknown): string {
  // Drizzle's own message lists the query's parameters, which are borrower data.
  if (error instanceof DrizzleQueryError) {
    return `Query failed: ${describeError(error.cause)}`;
  }

  if (!(error instanceof Error)) {
    return String(error);
  }

  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}

/** Runs one command and returns its exit code. */
export async function runCli(args: string[], context: CliContext): Promise<number> {
  const program = new Command('cli')
    .description('Operator commands of the Aldaba server')
    .exitOverride()
    .configureOutput({
      writeOut: (text) => context.stdout.write(text),
      writeErr: (text) => context.stderr.write(text),
    });

  addDatabaseCommands(program, context);
  addUserCommands(program, context);
  addImportCommands(program, context);
  addRouteCommands(program, context);
  addExportCommands(program, context);

  try {
    await program.parseAsync(args, { from: 'user' });

    return 0;
  } catch (error) {
    // Commander has already printed its message, or the help.
    if (error instanceof CommanderError) {
      return error.exitCode;
    }

    context.stderr.write(`error: ${describeError(error)}\n`);

    return 1;
  }
}
