import { resolve } from 'node:path';
import type { Command } from 'commander';
import { ExportsService } from '../exports/exports.service.js';
import { withApplication } from './application.js';
import type { CliContext } from './cli-context.js';
import { parseDate } from './option-parsers.js';
import { printLine, withProgress } from './output.js';

interface ExportOptions {
  from: string;
  to: string;
  client?: string;
  output: string;
}

async function exportProcedures(context: CliContext, { from, to, client, output }: ExportOptions) {
  if (from > to) {
    throw new Error(`--from ${from} is after --to ${to}`);
  }

  const filter = { fromDate: from, toDate: to, clientName: client };
  const outputPath = resolve(context.workingDirectory, output);

  const procedureCount = await withApplication(context, (application) =>
    withProgress(context, `Writing ${output}`, () =>
      application.get(ExportsService).exportProcedures(filter, outputPath),
    ),
  );

  const noun = procedureCount === 1 ? 'procedure' : 'procedures';
  printLine(context, `Exported ${procedureCount} ${noun} to ${outputPath}`);
}

export function addExportCommands(program: Command, context: CliContext): void {
  program
    .command('export')
    .description('write reports for clients')
    .command('procedures')
    .description("export a period's procedures; XLSX adds a summary sheet per client")
    .requiredOption('--from <date>', 'first date, as YYYY-MM-DD', parseDate)
    .requiredOption('--to <date>', 'last date, as YYYY-MM-DD', parseDate)
    .option('--client <name>', "export only this client's credits")
    .requiredOption('--output <file>', 'file to write, ending in .csv or .xlsx')
    .action((options: ExportOptions) => exportProcedures(context, options));
}
