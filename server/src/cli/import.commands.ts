import { resolve } from 'node:path';
import type { Command } from 'commander';
import type { ImportDefinition } from '../imports/import-definition.js';
import { ImportsService } from '../imports/imports.service.js';
import { IMPORT_DEFINITIONS } from '../imports/kinds/index.js';
import { withApplication } from './application.js';
import type { CliContext } from './cli-context.js';
import { printLine, withProgress } from './output.js';

interface ImportOptions {
  dryRun?: boolean;
}

async function importFile(
  context: CliContext,
  definition: ImportDefinition,
  file: string,
  { dryRun: isDryRun }: ImportOptions,
): Promise<void> {
  const filePath = resolve(context.workingDirectory, file);

  const summary = await withApplication(context, (application) =>
    withProgress(context, `Reading ${file}`, (onProgress) =>
      application.get(ImportsService).importFile(definition, filePath, { isDryRun, onProgress }),
    ),
  );

  const counts = [
    `${summary.createdCount} created`,
    `${summary.updatedCount} updated`,
    `${summary.unchangedCount} unchanged`,
  ];
  if (summary.removedCount > 0) {
    counts.push(`${summary.removedCount} removed`);
  }

  const action = isDryRun ? 'Dry run, nothing written. Would import' : 'Imported';
  printLine(context, `${action} ${definition.recordName}: ${counts.join(', ')}.`);
  for (const notice of summary.notices) {
    printLine(context, notice);
  }
}

export function addImportCommands(program: Command, context: CliContext): void {
  const importCommand = program
    .command('import')
    .description('load a CSV or XLSX file, all or nothing');

  for (const [kind, definition] of Object.entries(IMPORT_DEFINITIONS)) {
    const headers = definition.columns.map(({ header, isOptional }) =>
      isOptional ? `  ${header} (optional)` : `  ${header}`,
    );

    importCommand
      .command(kind)
      .description(`import ${definition.recordName}`)
      .argument('<file>', 'CSV or XLSX file')
      .option('--dry-run', 'check the file and print what would change')
      .addHelpText('after', `\nColumns:\n${headers.join('\n')}`)
      .action((file: string, options: ImportOptions) =>
        importFile(context, definition, file, options),
      );
  }
}
