import { describe, expect, it } from 'vitest';
import { borrowers } from '../../src/database/schema/index.js';
import { CREDIT_ROW, omitColumns, setUpImports, STORED_CREDIT } from './import-support.js';

const { db, importRows, selectCredits } = await setUpImports();

describe('import credits', () => {
  it('stores a credit with its borrower', async () => {
    const result = await importRows('credits', [CREDIT_ROW]);

    expect(result.stdout).toBe('Imported credits: 1 created, 0 updated, 0 unchanged.\n');
    expect(await selectCredits()).toMatchObject([STORED_CREDIT]);
  });

  it('stores every row of a file that takes several batches', async () => {
    const rows = Array.from({ length: 4500 }, (_, index) => ({
      ...CREDIT_ROW,
      numero_credito: `C-${index}`,
    }));

    await importRows('credits', rows);

    expect(await selectCredits()).toHaveLength(4500);
  });

  it.each(['', 'NULL', 'N/A', '$ -'])('reads the last payment "%s" as none', async (text) => {
    await importRows('credits', [{ ...CREDIT_ROW, monto_ultimo_pago: text }]);

    expect(await selectCredits()).toMatchObject([{ lastPaymentCents: null }]);
  });

  it.each([
    ['numero_credito', '4.15E+15', 'was rounded by a spreadsheet'],
    ['numero_credito', 'N/A', 'is a placeholder for no value'],
    ['fecha_otorgamiento', '31/02/2024', 'is an impossible date'],
    ['fecha_corte', '2099-03-05', 'is more than 90 days in the future'],
    ['monto_original', '40.000', 'is ambiguous'],
    ['saldo_vencido', '32150.76', 'is above the balance'],
    ['latitud', '-99.15', 'must be between -90 and 90'],
    ['longitud', '-199.15', 'must be between -180 and 180'],
    ['latitud', '', 'is needed with a longitude'],
    ['longitud', '', 'is needed with a latitude'],
  ])('refuses %s "%s", which %s', async (header, value, message) => {
    const { stderr } = await importRows('credits', [{ ...CREDIT_ROW, [header]: value }]);

    expect(stderr).toContain(`Row 2, column ${header}: "${value}" ${message}`);
  });

  it('refuses the coordinates 0, 0', async () => {
    const { stderr } = await importRows('credits', [{ ...CREDIT_ROW, latitud: 0, longitud: 0 }]);

    expect(stderr).toContain('Row 2, column latitud: "0" with longitude 0 is not an address');
  });

  it('writes nothing when one row is invalid', async () => {
    const invalidRow = { ...CREDIT_ROW, numero_credito: '0020881', saldo_total: 'mucho' };

    const { exitCode } = await importRows('credits', [CREDIT_ROW, invalidRow]);

    expect(exitCode).toBe(1);
    expect(await selectCredits()).toEqual([]);
  });
});

describe('import credits, repeated', () => {
  it('changes nothing when the file is the same', async () => {
    await importRows('credits', [CREDIT_ROW]);
    const firstResult = await selectCredits();

    const { stdout } = await importRows('credits', [CREDIT_ROW]);

    expect(stdout).toContain('0 created, 0 updated, 1 unchanged');
    expect(await selectCredits()).toEqual(firstResult);
  });

  it.each([
    [{ saldo_total: '33000.00' }, { balanceCents: 3_300_000 }],
    [{ domicilio: 'Colima 8' }, { addressText: 'Colima 8' }],
    [{ telefono: '' }, { phoneMasked: null }],
  ])('applies the change %j', async (cells, expected) => {
    await importRows('credits', [CREDIT_ROW]);

    const { stdout } = await importRows('credits', [{ ...CREDIT_ROW, ...cells }]);

    expect(stdout).toContain('0 created, 1 updated, 0 unchanged');
    expect(await selectCredits()).toMatchObject([{ ...STORED_CREDIT, ...expected }]);
  });

  it('keeps the stored values of optional columns that the file lacks', async () => {
    await importRows('credits', [CREDIT_ROW]);
    const row = omitColumns(CREDIT_ROW, 'telefono', 'latitud', 'longitud', 'monto_ultimo_pago');

    await importRows('credits', [{ ...row, domicilio: 'Colima 8', dias_atraso: 96 }]);

    expect(await selectCredits()).toMatchObject([
      { ...STORED_CREDIT, addressText: 'Colima 8', daysPastDue: 96 },
    ]);
  });

  it('keeps a captured location', async () => {
    await importRows('credits', [CREDIT_ROW]);
    await db.update(borrowers).set({ capturedLat: 19.5, capturedLng: -99.2 });

    await importRows('credits', [{ ...CREDIT_ROW, latitud: '19.3' }]);

    expect(await selectCredits()).toMatchObject([{ registeredLat: 19.3, capturedLat: 19.5 }]);
  });

  it.each([
    [{ cliente: 'Otro Banco' }, '"0010452" belongs to another client, Fondo Sierra Madre'],
    [{ fecha_corte: '04/03/2026' }, '"04/03/2026" is older than the stored 2026-03-05'],
    [
      { numero_credito: '10452' },
      '"10452" has lost the leading zeros of the stored credit 0010452',
    ],
  ])('refuses the change %j', async (cells, message) => {
    await importRows('credits', [CREDIT_ROW]);

    const { stderr } = await importRows('credits', [{ ...CREDIT_ROW, ...cells }]);

    expect(stderr).toContain(message);
  });

  it('prints the counts and writes nothing with --dry-run', async () => {
    await importRows('credits', [CREDIT_ROW]);

    const { stdout } = await importRows('credits --dry-run', [
      { ...CREDIT_ROW, saldo_total: '33000.00' },
      { ...CREDIT_ROW, numero_credito: '0020881' },
    ]);

    expect(stdout).toContain('Would import credits: 1 created, 1 updated, 0 unchanged.');
    expect(await selectCredits()).toMatchObject([STORED_CREDIT]);
  });
});
