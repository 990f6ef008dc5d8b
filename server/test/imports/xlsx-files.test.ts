import { utils, write } from '@e965/xlsx';
import { describe, expect, it } from 'vitest';
import { solutionProducts } from '../../src/database/schema/index.js';
import { CREDIT_ROW, setUpImports, STORED_CREDIT } from './import-support.js';

const { db, importFile, selectCredits } = await setUpImports();

const CENTRAL_DIRECTORY_SIGNATURE = Buffer.from([0x50, 0x4b, 0x01, 0x02]);
const UNCOMPRESSED_SIZE_OFFSET = 24;

function buildSheet(row: object) {
  return [Object.keys(row), Object.values(row)];
}

function buildWorkbook(...sheets: unknown[][][]): Buffer {
  const workbook = utils.book_new();
  for (const rows of sheets) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows));
  }

  return write(workbook, { type: 'buffer', compression: true });
}

function buildWorkbookDeclaring(unpackedByteCount: number) {
  const bytes = buildWorkbook(buildSheet(CREDIT_ROW));
  const entryOffset = bytes.indexOf(CENTRAL_DIRECTORY_SIGNATURE);
  bytes.writeUInt32LE(unpackedByteCount, entryOffset + UNCOMPRESSED_SIZE_OFFSET);

  return bytes;
}

function importCreditSheets(...sheets: unknown[][][]) {
  return importFile('credits', buildWorkbook(...sheets), 'CARTERA.XLSX');
}

describe('a workbook gives the same result as the clean CSV file', () => {
  it.each([
    ['text cells', {}],
    ['number cells', { saldo_total: 32150.75, latitud: 19.41871, telefono: 5500000452 }],
    ['a format that hides centavos', { saldo_total: { t: 'n', v: 32150.75, z: '"$"#,##0' } }],
    ['a date cell shown month first', { fecha_corte: { t: 'n', v: 46086, z: 'm/d/yy' } }],
    ['a date cell with a time', { fecha_corte: { t: 'n', v: 46086.99, z: 'dd/mm/yyyy hh:mm' } }],
    ['leading zeros from a format', { numero_credito: { t: 'n', v: 10452, z: '0000000' } }],
    ['a formula', { saldo_vencido: { t: 'n', v: 5400, f: '1800*3' } }],
  ])('with %s', async (_description, cells) => {
    await importCreditSheets(buildSheet({ ...CREDIT_ROW, ...cells }));

    expect(await selectCredits()).toMatchObject([STORED_CREDIT]);
  });

  it('with title rows and empty rows', async () => {
    await importCreditSheets([
      ['Cartera'],
      [],
      Object.keys(CREDIT_ROW),
      [],
      Object.values(CREDIT_ROW),
    ]);

    expect(await selectCredits()).toMatchObject([STORED_CREDIT]);
  });

  it('with spaces around a placeholder for no value', async () => {
    await importCreditSheets(buildSheet({ ...CREDIT_ROW, fecha_ultimo_pago: ' N/A ' }));

    expect(await selectCredits()).toMatchObject([{ lastPaymentOn: null }]);
  });

  it('with a cover sheet before the table', async () => {
    await importCreditSheets([['Cliente', 'Fondo Sierra Madre']], buildSheet(CREDIT_ROW));

    expect(await selectCredits()).toMatchObject([STORED_CREDIT]);
  });

  it.each([
    [0.35, 35],
    [0.005, 0.5],
    [1, 100],
  ])('with the percent cell %d, which is %d percent', async (fraction, expected) => {
    const sheet = buildSheet({
      clave: 'QUITA',
      nombre: 'Liquida con quita',
      tipo: 'liquidación con quita',
      quita_maxima_pct: { t: 'n', v: fraction, z: '0.00%' },
      plazo_minimo: 1,
      plazo_maximo: 6,
      pago_minimo: 0,
      activo: true,
    });

    await importFile('products', buildWorkbook(sheet), 'products.xlsx');

    expect(await db.select().from(solutionProducts)).toMatchObject([{ maxDiscountPct: expected }]);
  });
});

describe('a workbook is refused', () => {
  it('with a numeric credit number of 16 digits', async () => {
    const sheet = buildSheet({ ...CREDIT_ROW, numero_credito: 4_152_313_412_345_670 });

    const { stderr } = await importCreditSheets(sheet);

    expect(stderr).toContain('Row 2, column numero_credito: "4152313412345670" was rounded');
  });

  it('with an error cell in an optional column', async () => {
    const sheet = buildSheet({ ...CREDIT_ROW, monto_ultimo_pago: { t: 'e', v: 0x17 } });

    const { stderr } = await importCreditSheets(sheet);

    expect(stderr).toContain('Row 2, column monto_ultimo_pago: "#REF!"');
  });

  it('with a date cell that is out of range', async () => {
    const sheet = buildSheet({ ...CREDIT_ROW, fecha_corte: { t: 'n', v: 5e9, z: 'dd/mm/yyyy' } });

    const { stderr } = await importCreditSheets(sheet);

    expect(stderr).toContain('Row 2, column fecha_corte: "#NUM!" is not a date');
  });

  it('with the table on two sheets', async () => {
    const { stderr } = await importCreditSheets(buildSheet(CREDIT_ROW), buildSheet(CREDIT_ROW));

    expect(stderr).toContain('Sheets "Sheet1", "Sheet2" have the same columns');
  });

  it.each([
    ['unpacks to more than 200 MB', buildWorkbookDeclaring(300 * 1024 * 1024), 'size is 300 MB'],
    ['unpacks to more than it declares', buildWorkbookDeclaring(1), 'too many bytes'],
    ['is not a ZIP archive', Buffer.from('<html></html>'), 'as an XLSX workbook'],
  ])('when it %s', async (_description, bytes, message) => {
    const { stderr } = await importFile('credits', bytes, 'credits.xlsx');

    expect(stderr).toContain(message);
  });
});
