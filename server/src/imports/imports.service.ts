import { Inject, Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { type Database, runTransaction, type Transaction } from '../database/database.js';
import { DATABASE } from '../database/database.module.js';
import { buildDateOrderNotices } from './date-order.js';
import { type FileColumn, matchColumns, requireColumns } from './header.js';
import type { ImportDefinition, ImportSummary } from './import-definition.js';
import { type ErrorList, formatErrorList, mergeErrorLists } from './import-errors.js';
import { runCheck } from './row-checks.js';
import { createStagingTable, stageRows } from './staging.js';
import { openTable } from './tables/open-table.js';

// Imports run one at a time.
const LOCK_IMPORTS = sql`select pg_advisory_xact_lock(hashtext('imports'))`;

interface ImportOptions {
  isDryRun?: boolean;
  onProgress?: (status: string) => void;
}

@Injectable()
export class ImportsService {
  constructor(@Inject(DATABASE) private readonly db: Database) {}

  /** Stages, checks and writes a file in one transaction. Throws with every error that it finds. */
  async importFile(
    definition: ImportDefinition,
    filePath: string,
    { isDryRun, onProgress }: ImportOptions = {},
  ): Promise<ImportSummary> {
    const table = await openTable(
      filePath,
      (cells) => matchColumns(definition.columns, cells).length,
    );
    const columns = requireColumns(definition.columns, table.header);

    return runTransaction(this.db, async (transaction) => {
      await createStagingTable(transaction, definition.columns);
      const { rowCount, cellErrors } = await stageRows(transaction, table, columns, (count) =>
        onProgress?.(`Read ${count} rows`),
      );
      if (rowCount === 0) {
        throw new Error(`${filePath} has no rows below its header`);
      }

      onProgress?.(`Checking ${rowCount} rows`);
      const checkErrors = await runChecks(transaction, definition, columns);
      const errorList = mergeErrorLists([cellErrors, checkErrors]);
      if (errorList.totalCount > 0) {
        throw new Error(await formatErrorList(errorList, table));
      }

      // A dry run writes too, and then rolls back, so that its counts are a real run's.
      onProgress?.(`Writing ${rowCount} rows`);
      await transaction.execute(sql`savepoint before_write`);
      const fields = new Set(columns.map((column) => column.field));
      const result = await definition.applyRows(transaction, fields);
      if (isDryRun) {
        await transaction.execute(sql`rollback to savepoint before_write`);
      }

      const { createdCount = 0, updatedCount = 0, removedCount = 0, notices = [] } = result;

      return {
        createdCount,
        updatedCount,
        unchangedCount: rowCount - createdCount - updatedCount,
        removedCount,
        notices: [...notices, ...(await buildDateOrderNotices(table, columns))],
      };
    });
  }
}

/** Takes the import's locks first, so that what the checks find holds until the commit. */
async function runChecks(
  transaction: Transaction,
  definition: ImportDefinition,
  columns: FileColumn[],
): Promise<ErrorList> {
  await transaction.execute(LOCK_IMPORTS);
  if (definition.lockStatement) {
    await transaction.execute(definition.lockStatement);
  }

  const errorLists: ErrorList[] = [];
  for (const check of definition.checks) {
    errorLists.push(await runCheck(transaction, check, columns));
  }

  return mergeErrorLists(errorLists);
}
