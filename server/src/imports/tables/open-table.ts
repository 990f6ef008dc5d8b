import { stat } from 'node:fs/promises';
import { extname } from 'node:path';
import { openCsvTable } from './csv-table.js';
import { assertSizeWithinLimit, type HeaderScorer, type Table } from './table.js';
import { openXlsxTable } from './xlsx-table.js';

/** Opens a CSV or XLSX file. The table is empty when no row holds a column name. */
export async function openTable(filePath: string, scoreHeader: HeaderScorer): Promise<Table> {
  const stats = await stat(filePath);
  if (!stats.isFile()) {
    throw new Error(`${filePath} is not a file`);
  }

  if (stats.size === 0) {
    throw new Error(`${filePath} is empty`);
  }
  assertSizeWithinLimit(filePath, stats.size);

  const openFormat = extname(filePath).toLowerCase() === '.xlsx' ? openXlsxTable : openCsvTable;
  const table = await openFormat(filePath, scoreHeader);

  return table ?? { header: [], readRows: () => [] };
}
