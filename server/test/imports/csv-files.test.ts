import { truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import {
  CREDIT_ROW,
  formatCsv,
  omitColumns,
  setUpImports,
  STORED_CREDIT,
} from './import-support.js';

const { directory, runCommand, importFile, importRows, selectCredits } = await setUpImports();

const CLEAN_CSV = formatCsv([CREDIT_ROW]);
const DATA_LINE = formatCsv([CREDIT_ROW], { header: false });
const ENGLISH_HEADER =
  'id,clientName,productName,fullName,phoneMasked,addressText,registeredLat,registeredLng,' +
  'originatedOn,originalAmountCents,balanceCents,pastDueCents,daysPastDue,lastPaymentOn,' +
  'lastPaymentCents,balanceAsOfDate\n';

describe('a CSV file gives the same result as the clean one', () => {
  it.each([
    { encoding: 'utf-8', addBOM: false },
    { encoding: 'utf-8', addBOM: true },
    { encoding: 'utf-16le', addBOM: true },
    { encoding: 'utf-16le', addBOM: false },
    { encoding: 'utf-16be', addBOM: true },
    { encoding: 'windows-1252', addBOM: false },
  ])('in $encoding, with a BOM: $addBOM', async ({ encoding, addBOM }) => {
    await importFile('credits', iconv.encode(CLEAN_CSV, encoding, { addBOM }));

    expect(await selectCredits()).toMatchObject([STORED_CREDIT]);
  });

  it.each([';', '\t', '|', ', '])('with the delimiter %j', async (delimiter) => {
    await importFile('credits', formatCsv([CREDIT_ROW], { delimiter }));

    expect(await selectCredits()).toMatchObject([STORED_CREDIT]);
  });

  it.each([
    ['Windows line ends', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['title rows', `Cartera "Norte"; marzo\nCliente:,Fondo Sierra Madre\n\n${CLEAN_CSV}`],
    ['a title of two lines', `"Cartera\r\nde marzo"\r\n${CLEAN_CSV}`],
    ['empty rows', `${CLEAN_CSV.replace('\n', '\n\n  \n')},,,\n\n`],
    ['a credit number marked as text by a formula', CLEAN_CSV.replace('0010452', '="0010452"')],
    ['a credit number marked as text by an apostrophe', CLEAN_CSV.replace('0010452', "'0010452")],
    ['a row of totals', `${CLEAN_CSV}Total,,,,,,,,,40000.00,32150.75,5400.00,,,,\n`],
    ['extra columns', formatCsv([{ id: '1', sucursal: 'Centro', ...CREDIT_ROW }])],
    [
      'reordered columns',
      formatCsv([CREDIT_ROW], { columns: Object.keys(CREDIT_ROW).toReversed() }),
    ],
    ['English headers for pesos', ENGLISH_HEADER.replaceAll('Cents', '') + DATA_LINE],
  ])('with %s', async (_description, content) => {
    await importFile('credits', content);

    expect(await selectCredits()).toMatchObject([STORED_CREDIT]);
  });

  it.each(['NUMERO_CREDITO', 'Número de crédito', ' numero credito ', '"No. de\ncrédito"'])(
    'with the header %j',
    async (header) => {
      await importFile('credits', CLEAN_CSV.replace('numero_credito', header));

      expect(await selectCredits()).toMatchObject([STORED_CREDIT]);
    },
  );

  it('with centavos under headers that end in Cents', async () => {
    await importFile('credits', ENGLISH_HEADER + DATA_LINE.replace(/\.(\d\d),/g, '$1,'));

    expect(await selectCredits()).toMatchObject([STORED_CREDIT]);
  });

  it('with empty cells between tabs', async () => {
    await importFile('credits', formatCsv([{ ...CREDIT_ROW, telefono: '' }], { delimiter: '\t' }));

    expect(await selectCredits()).toMatchObject([{ ...STORED_CREDIT, phoneMasked: null }]);
  });
});

describe('a CSV file is refused', () => {
  it.each([
    ['no content', '', 'is empty'],
    ['no rows', CLEAN_CSV.replace(DATA_LINE, ''), 'has no rows below its header'],
    ['no header', DATA_LINE, 'Missing columns: numero_credito, acreditado'],
    [
      'a repeated column',
      formatCsv([{ ...CREDIT_ROW, CLIENTE: 'Otro' }]),
      'Repeated columns: cliente',
    ],
    [
      'an unquoted comma',
      CLEAN_CSV.replaceAll('"', ''),
      'Row 2: has 17 cells and the header has 16',
    ],
    [
      'an unclosed quote',
      `${CLEAN_CSV}0020881,"Fondo\n\n\n`,
      'Row 3 has an unclosed or misplaced quote',
    ],
    [
      'a quote that runs into the next row',
      CLEAN_CSV.replace('Norte"', 'Norte') + DATA_LINE,
      'Row 2 has an unclosed or misplaced quote',
    ],
    ['pesos under Cents headers', ENGLISH_HEADER + DATA_LINE, '"32150.75" is not whole centavos'],
  ])('with %s', async (_description, content, message) => {
    const result = await importFile('credits', content);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(message) });
  });

  it.each(['saldo_total', 'longitud'])('without the column %s, which is named', async (header) => {
    const { stderr } = await importRows('credits', [omitColumns(CREDIT_ROW, header)]);

    expect(stderr).toBe(`error: Missing columns: ${header}\n`);
  });

  it('above 200 MB', async () => {
    const filePath = join(directory, 'large.csv');
    await writeFile(filePath, CLEAN_CSV);
    await truncate(filePath, 201 * 1024 * 1024);

    const { stderr } = await runCommand('import credits large.csv');

    expect(stderr).toContain('is 201 MB; the limit is 200 MB');
  });
});

describe('the error report', () => {
  it('names a title row whose quotes are malformed', async () => {
    const { stderr } = await importFile('credits', `"Norte" marzo\n${CLEAN_CSV}`);

    expect(stderr).toContain('Row 1 has an unclosed or misplaced quote');
  });

  it('numbers rows as a spreadsheet does, with title rows and empty rows', async () => {
    const table = formatCsv([{ ...CREDIT_ROW, dias_atraso: 'muchos' }]).replace('\n', '\n\n');

    const { stderr } = await importFile('credits', `"Cartera\nde marzo"\n\n${table}`);

    expect(stderr).toContain('Row 5, column dias_atraso: "muchos"');
  });

  it('lists the errors of cells and of rules in one run, by row', async () => {
    const { stderr } = await importRows('credits', [
      { ...CREDIT_ROW, acreditado: '', saldo_vencido: '$99,000.00' },
      { ...CREDIT_ROW, latitud: 'norte' },
    ]);

    expect(stderr.trimEnd().split('\n')).toEqual([
      'error: Nothing was imported: 4 errors',
      'Row 2, column acreditado: "" must not be empty',
      'Row 2, column saldo_vencido: "$99,000.00" is above the balance',
      'Row 3, column latitud: "norte" is not a number',
      'Row 3, column numero_credito: "0010452" duplicates row 2',
    ]);
  });

  it('lists the first 100 errors and counts the rest', async () => {
    const { stderr } = await importFile('credits', CLEAN_CSV + DATA_LINE.repeat(130));

    expect(stderr.trimEnd().split('\n').slice(100)).toEqual([
      'Row 102, column numero_credito: "0010452" duplicates row 2',
      '... and 30 more',
    ]);
  });
});
