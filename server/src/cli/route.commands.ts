import type { Command } from 'commander';
import { RouteClosingService } from '../routes/route-closing.service.js';
import { UsersService } from '../users/users.service.js';
import { withApplication } from './application.js';
import type { CliContext } from './cli-context.js';
import { parseDate, parseEmail } from './option-parsers.js';
import { printLine } from './output.js';

interface CloseOptions {
  date: string;
  collector?: string;
}

async function closeRoutes(context: CliContext, { date, collector: email }: CloseOptions) {
  const closedCount = await withApplication(context, async (application) => {
    const usersService = application.get(UsersService);
    const collector = email ? await usersService.getUser(email, 'collector') : undefined;

    return application.get(RouteClosingService).closeRoutes(date, collector?.id);
  });

  printLine(context, `Closed ${closedCount} ${closedCount === 1 ? 'route' : 'routes'} of ${date}.`);
}

export function addRouteCommands(program: Command, context: CliContext): void {
  program
    .command('routes')
    .description('manage routes')
    .command('close')
    .description("close a date's open routes before the day ends")
    .requiredOption('--date <date>', 'date of the routes, as YYYY-MM-DD', parseDate)
    .option('--collector <email>', "close only this collector's route", parseEmail)
    .action((options: CloseOptions) => closeRoutes(context, options));
}
