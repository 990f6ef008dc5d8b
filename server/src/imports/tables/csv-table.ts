import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import {
  findHeaderRow,
  HEADER_SEARCH_ROW_COUNT,
  type HeaderScorer,
  type Table,
  type TableRow,
} from './table.js';

const ENCODINGS = ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252'];
const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_BYTE_COUNT = 256 * 1024;

const CSV_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
  max_record_size: 1024 * 1024,
};

interface HeaderCandidate extends TableRow {
  delimiter: string;
  /** Differs from `rowNumber` after a quoted line break. */
  lineNumber: number;
}

function detectEncoding(bytes: Buffer): string {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: bytes.length,
  });
  if (encoding === null) {
    throw new Error('The file is not UTF-8, UTF-16 or Windows-1252 text; save it as CSV or XLSX');
  }

  // iconv finds the byte order of UTF-16, which chardet can get wrong in a short file.
  return encoding.replace(/-[lb]e$/, '');
}

function parseHeaderCandidates(text: string, delimiter: string): HeaderCandidate[] {
  const candidates: HeaderCandidate[] = [];
  let lineNumber = 1;

  parseSync(text, {
    ...CSV_OPTIONS,
    delimiter,
    to: HEADER_SEARCH_ROW_COUNT,
    // Quotes are malformed under every delimiter but the file's own.
    skip_records_with_error: true,
    // With it, a title such as `"Norte" marzo` would hide the header that follows.
    rtrim: false,
    on_record: (cells, { records, lines }) => {
      candidates.push({ rowNumber: records, cells, delimiter, lineNumber });
      lineNumber = lines + 1;

      return cells;
    },
  });

  return candidates;
}

async function* readRows(filePath: string, encoding: string, header: HeaderCandidate) {
  // Parsing starts at the header: csv-parse builds an Error for every record whose length differs
  // from the first record's, which a title row would make four times slower.
  const parser = parse({
    ...CSV_OPTIONS,
    delimiter: header.delimiter,
    from_line: header.lineNumber,
  });
  const file = createReadStream(filePath).on('error', (error) => parser.destroy(error));
  const records: AsyncIterable<string[]> = file.pipe(iconv.decodeStream(encoding)).pipe(parser);

  try {
    let rowNumber = header.rowNumber;
    for await (const cells of records) {
      if (rowNumber > header.rowNumber) {
        yield { rowNumber, cells };
      }
      rowNumber += 1;
    }
  } catch (error) {
    // The line where csv-parse stopped can be far below the opening quote, or in a title row.
    if (error instanceof CsvError) {
      const rowNumber = Math.min(header.rowNumber + parser.info.records, parser.info.lines);

      throw new Error(`Row ${rowNumber} has an unclosed or misplaced quote`, { cause: error });
    }

    throw error;
  } finally {
    file.destroy();
  }
}

export async function openCsvTable(
  filePath: string,
  scoreHeader: HeaderScorer,
): Promise<Table | undefined> {
  const bytes = await readFile(filePath);
  const encoding = detectEncoding(bytes);

  const text = iconv.decode(bytes.subarray(0, HEADER_SEARCH_BYTE_COUNT), encoding);
  const candidates = DELIMITERS.flatMap((delimiter) => parseHeaderCandidates(text, delimiter));
  const header = findHeaderRow(candidates, scoreHeader);

  return header && { header: header.cells, readRows: () => readRows(filePath, encoding, header) };
}
