import type { Command } from 'commander';
import { DATABASE } from '../database/database.module.js';
import { runMigrations } from '../database/migrations.js';
import { withUnmigratedApplication } from './application.js';
import type { CliContext } from './cli-context.js';
import { printLine } from './output.js';

export function addDatabaseCommands(program: Command, context: CliContext): void {
  program
    .command('db')
    .description('manage the database')
    .command('migrate')
    .description('apply the pending migrations')
    .action(async () => {
      await withUnmigratedApplication(context, (application) =>
        runMigrations(application.get(DATABASE)),
      );

      printLine(context, 'The database is up to date.');
    });
}
