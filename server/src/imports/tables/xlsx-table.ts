import { readFile } from 'node:fs/promises';
import { finished } from 'node:stream/promises';
import { read, utils, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';
import yauzl from 'yauzl';
import type { Cell } from '../cells/cell.js';
import { MAX_EXACT_SPREADSHEET_INTEGER, multiplyByHundred } from '../cells/spreadsheet-numbers.js';
import {
  assertSizeWithinLimit,
  findHeaderRow,
  HEADER_SEARCH_ROW_COUNT,
  type HeaderScorer,
  type Table,
} from './table.js';

const ZERO_PADDED_FORMAT = /^[^#.,]*00[^#.,]*$/;
const LITERAL_FORMAT_TEXT = /"[^"]*"|\\./g;

async function assertUnpackedSizeWithinLimit(bytes: Buffer): Promise<void> {
  const archive = await yauzl.fromBufferPromise(bytes);
  let unpackedByteCount = 0;

  for await (const entry of archive.eachEntry()) {
    unpackedByteCount += entry.uncompressedSize;
    assertSizeWithinLimit('its unpacked size', unpackedByteCount);

    // The stream fails as soon as an entry exceeds the size that it declares.
    const content = await archive.openReadStreamPromise(entry);
    await finished(content.resume());
  }
}

async function readWorkbook(filePath: string): Promise<WorkBook> {
  const bytes = await readFile(filePath);

  try {
    await assertUnpackedSizeWithinLimit(bytes);

    return read(bytes, {
      dense: true,
      cellDates: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
    });
  } catch (error) {
    throw new Error(`Cannot read ${filePath} as an XLSX workbook`, { cause: error });
  }
}

/** A date format on a large number, such as a phone number, gives an invalid Date. */
function convertDate(date: Date): string {
  return Number.isNaN(date.getTime()) ? '#NUM!' : date.toISOString().slice(0, 10);
}

function convertCell(cell: CellObject | undefined): Cell {
  if (cell?.t === 'e') {
    return utils.format_cell(cell) || '#VALUE!';
  }

  if (cell?.v === undefined) {
    return '';
  }

  if (cell.v instanceof Date) {
    return convertDate(cell.v);
  }

  if (typeof cell.v !== 'number') {
    return String(cell.v).trim();
  }

  // Only the number format tells 40% from 0.4, and 0010452 from 10452.
  const format = String(cell.z).replace(LITERAL_FORMAT_TEXT, '');
  if (format.includes('%')) {
    return `${multiplyByHundred(cell.v)}%`;
  }

  const isExactInteger = Number.isInteger(cell.v) && cell.v <= MAX_EXACT_SPREADSHEET_INTEGER;
  if (isExactInteger && ZERO_PADDED_FORMAT.test(format)) {
    return utils.format_cell(cell);
  }

  return cell.v;
}

function openSheet(sheet: WorkSheet, scoreHeader: HeaderScorer): Table | undefined {
  // Rows and cells are sparse arrays; Array.from visits their holes.
  const rows: (CellObject[] | undefined)[] = sheet['!data'] ?? [];
  const candidates = Array.from(rows.slice(0, HEADER_SEARCH_ROW_COUNT), (row, index) => ({
    rowNumber: index + 1,
    cells: Array.from(row ?? [], convertCell),
  }));

  const header = findHeaderRow(candidates, scoreHeader);
  if (!header) {
    return undefined;
  }

  return {
    header: header.cells,
    *readRows() {
      for (const [index, row] of rows.entries()) {
        if (!row || index < header.rowNumber) {
          continue;
        }

        const cells = Array.from(row.slice(0, header.cells.length), convertCell);
        yield { rowNumber: index + 1, cells };
      }
    },
  };
}

/** Opens the visible sheet that holds the most column names. */
export async function openXlsxTable(
  filePath: string,
  scoreHeader: HeaderScorer,
): Promise<Table | undefined> {
  const workbook = await readWorkbook(filePath);

  const candidates = Object.entries(workbook.Sheets).flatMap(([name, sheet]) => {
    const isHidden = workbook.Workbook?.Sheets?.some((info) => info.name === name && info.Hidden);
    const table = isHidden ? undefined : openSheet(sheet, scoreHeader);

    return table ? [{ name, table, score: scoreHeader(table.header) }] : [];
  });

  const bestScore = Math.max(...candidates.map(({ score }) => score));
  const bestCandidates = candidates.filter(({ score }) => score === bestScore);
  if (bestCandidates.length > 1) {
    const sheetNames = bestCandidates.map(({ name }) => `"${name}"`).join(', ');

    throw new Error(`Sheets ${sheetNames} have the same columns; import each from its own file`);
  }

  return bestCandidates[0]?.table;
}
