import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';
import { PROCEDURE_COLUMNS } from './procedure-columns.js';
import type { ProcedureRecord } from './procedure-records.js';

async function* buildRows(records: AsyncIterable<ProcedureRecord>) {
  yield PROCEDURE_COLUMNS.map((column) => column.header);

  for await (const record of records) {
    const cells = PROCEDURE_COLUMNS.map((column) => column.getCell(record));
    yield cells.map((cell) => (typeof cell === 'object' ? cell?.text : cell));
  }
}

export async function writeCsv(filePath: string, records: AsyncIterable<ProcedureRecord>) {
  const serializer = stringify({
    // Without the BOM, Excel reads UTF-8 as Windows-1252.
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    // Excel also splits at a lone line break, and in some locales at a semicolon.
    quoted_match: /[\r\n;\t]/,
  });

  await pipeline(buildRows(records), serializer, createWriteStream(filePath));
}
