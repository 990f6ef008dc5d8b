import { access, constants, rename, rm } from 'node:fs/promises';
import { dirname, extname } from 'node:path';
import { Inject, Injectable } from '@nestjs/common';
import { type Database, runTransaction, type Transaction } from '../database/database.js';
import { DATABASE } from '../database/database.module.js';
import { credits } from '../database/schema/index.js';
import { selectClientSummaries } from './client-summaries.js';
import type { ExportFilter } from './export-filter.js';
import {
  countProceduresByDate,
  selectProcedureRecords,
  streamProcedureRecords,
} from './procedure-records.js';
import { writeCsv } from './write-csv.js';
import { writeWorkbook } from './write-workbook.js';

// A workbook is built in memory. CSV is streamed and has no limit.
const MAX_WORKBOOK_PROCEDURE_COUNT = 100_000;

async function assertDirectoryWritable(directory: string): Promise<void> {
  try {
    await access(directory, constants.W_OK);
  } catch (error) {
    throw new Error(`Cannot write to the directory ${directory}`, { cause: error });
  }
}

async function writeReport(
  transaction: Transaction,
  filter: ExportFilter,
  filePath: string,
  extension: '.csv' | '.xlsx',
): Promise<number> {
  const dailyCounts = await countProceduresByDate(transaction, filter);
  const procedureCount = dailyCounts.reduce((sum, day) => sum + day.procedureCount, 0);

  if (extension === '.csv') {
    const dates = dailyCounts.map((day) => day.date);
    await writeCsv(filePath, streamProcedureRecords(transaction, dates, filter.clientName));

    return procedureCount;
  }

  if (procedureCount > MAX_WORKBOOK_PROCEDURE_COUNT) {
    throw new Error(
      `${procedureCount} procedures match, and a workbook's limit is ${MAX_WORKBOOK_PROCEDURE_COUNT}; export a shorter period, one client, or CSV`,
    );
  }

  const records = await selectProcedureRecords(transaction, filter);
  const summaries = await selectClientSummaries(transaction, filter);
  await writeWorkbook(filePath, { filter, records, summaries });

  return procedureCount;
}

@Injectable()
export class ExportsService {
  constructor(@Inject(DATABASE) private readonly db: Database) {}

  /** Writes one snapshot of the matching procedures to a file, and returns their count. */
  async exportProcedures(filter: ExportFilter, outputPath: string): Promise<number> {
    const extension = extname(outputPath).toLowerCase();
    if (extension !== '.csv' && extension !== '.xlsx') {
      throw new Error(`The output file must end in .csv or .xlsx, received ${outputPath}`);
    }

    await assertDirectoryWritable(dirname(outputPath));
    if (filter.clientName !== undefined) {
      await this.assertClientExists(filter.clientName);
    }

    // A failed export must leave neither a partial report nor a damaged earlier one.
    const temporaryPath = `${outputPath}.${process.pid}.tmp`;
    try {
      const procedureCount = await runTransaction(
        this.db,
        (transaction) => writeReport(transaction, filter, temporaryPath, extension),
        { isolationLevel: 'repeatable read', accessMode: 'read only' },
      );
      await rename(temporaryPath, outputPath);

      return procedureCount;
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }

  private async assertClientExists(clientName: string): Promise<void> {
    const clients = await this.db
      .selectDistinct({ name: credits.clientName })
      .from(credits)
      .orderBy(credits.clientName);

    if (!clients.some(({ name }) => name === clientName)) {
      const knownNames = clients.map(({ name }) => `"${name}"`).join(', ');

      throw new Error(`Client "${clientName}" does not exist. Known clients: ${knownNames}`);
    }
  }
}
