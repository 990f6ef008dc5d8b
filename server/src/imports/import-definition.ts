import type { SQL } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import type { CellType, CellValue } from './cells/cell.js';

export interface ImportColumn {
  /** The column of `staged_rows`. It is also accepted as an English header. */
  field: string;
  header: string;
  aliases?: string[];
  type: CellType;
  /** The value of an empty cell. Without one, an empty cell is an error. */
  emptyValue?: CellValue;
  /** The file may lack the column; stored values are then kept. */
  isOptional?: boolean;
  /** The field of another optional column that makes this one required. */
  requiredWith?: string;
}

/** A rule across cells, rows or stored data. */
export interface RowCheck {
  field: string;
  /** Selects the `row_number` and the `message` of each staged row that breaks the rule. */
  query: SQL;
}

export interface ImportSummary {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  removedCount: number;
  notices: string[];
}

/** One kind of file. Its rows are parsed into the temporary table `staged_rows`. */
export interface ImportDefinition {
  /** What one row stands for, in the plural. */
  recordName: string;
  columns: ImportColumn[];
  /** Runs before the checks, so that what they find still holds in `applyRows`. */
  lockStatement?: SQL;
  checks: RowCheck[];
  /** Writes the staged rows. `fields` holds the columns that the file has. */
  applyRows: (transaction: Transaction, fields: Set<string>) => Promise<Partial<ImportSummary>>;
}
