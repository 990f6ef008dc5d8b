import { type Cell, type CellValue, normalizeKeyword, normalizeText } from './cells/cell.js';
import type { ImportColumn } from './import-definition.js';

const CENTAVOS_SUFFIX = /cents$/;

/** An ImportColumn as one file has it. */
export interface FileColumn extends ImportColumn {
  index: number;
  parse: (cell: Cell) => CellValue;
}

/** Returns the accepted names, in order of precedence: `saldo_total`, `balanceCents`, `balance`. */
function getKeywords({ header, field, aliases = [] }: ImportColumn): string[] {
  return [header, field, field.replace(CENTAVOS_SUFFIX, ''), ...aliases].map(normalizeKeyword);
}

/** Returns the columns that `headerCells` names, each with the header as the file spells it. */
export function matchColumns(columns: ImportColumn[], headerCells: Cell[]): FileColumn[] {
  const headerKeywords = headerCells.map(normalizeKeyword);

  return columns.flatMap((column) => {
    const keyword = getKeywords(column).find((candidate) => headerKeywords.includes(candidate));
    if (keyword === undefined) {
      return [];
    }

    const index = headerKeywords.indexOf(keyword);
    const { parse, parseCentavos = parse } = column.type;

    return {
      ...column,
      header: normalizeText(headerCells[index] ?? ''),
      index,
      parse: CENTAVOS_SUFFIX.test(keyword) ? parseCentavos : parse,
    };
  });
}

/** Like matchColumns, but throws when a column is missing or appears twice. */
export function requireColumns(columns: ImportColumn[], headerCells: Cell[]): FileColumn[] {
  const fileColumns = matchColumns(columns, headerCells);
  const hasField = (field?: string) => fileColumns.some((column) => column.field === field);

  const missingColumns = columns.filter(
    (column) => !hasField(column.field) && (!column.isOptional || hasField(column.requiredWith)),
  );
  if (missingColumns.length > 0) {
    throw new Error(`Missing columns: ${listHeaders(missingColumns)}`);
  }

  const headerKeywords = headerCells.map(normalizeKeyword);
  const repeatedColumns = fileColumns.filter(
    ({ header, index }) => headerKeywords.lastIndexOf(normalizeKeyword(header)) !== index,
  );
  if (repeatedColumns.length > 0) {
    throw new Error(`Repeated columns: ${listHeaders(repeatedColumns)}`);
  }

  return fileColumns;
}

function listHeaders(columns: ImportColumn[]): string {
  return columns.map((column) => column.header).join(', ');
}
