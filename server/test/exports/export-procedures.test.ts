import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { read } from '@e965/xlsx';
import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { offers, photos, type procedures, reviewFlag } from '../../src/database/schema/index.js';
import { setUpCli } from '../cli/cli-support.js';
import { createFactories } from '../support/factories.js';

const { db, directory, runCommand } = await setUpCli();
const factories = createFactories(db);

const EXPORT_JANUARY = 'export procedures --from 2027-01-01 --to 2027-01-31';
const PROMISE = { outcome: 'promise', promiseCents: 150_050, promiseDate: '2027-01-15' } as const;
const FORMULA_NOTES = ['=1+1', '+52 55', '-sin timbre', '@vecino'];

async function createProcedure(
  overrides: Partial<typeof procedures.$inferInsert> = {},
  credit: { id?: string; clientName?: string } = {},
) {
  const collector = await factories.createUser();
  const route = await factories.createRoute(collector);
  const { id: creditId } = await factories.createCredit(credit);
  const visit = await factories.createVisit(route, { creditId });

  return factories.createProcedure(collector, visit, overrides);
}

async function exportFile(fileName: string, options = '') {
  await runCommand(`${EXPORT_JANUARY} --output ${fileName} ${options}`);

  return readFile(join(directory, fileName));
}

async function exportCsvRecords(options = '') {
  return parse(await exportFile(`${randomUUID()}.csv`, options), { bom: true, columns: true });
}

async function exportProcedureSheet() {
  return read(await exportFile(`${randomUUID()}.xlsx`), { cellDates: true }).Sheets.Gestiones;
}

describe('export procedures as CSV', () => {
  it('writes a procedure with its credit, borrower, collector and local time', async () => {
    const location = { lat: 19.41, lng: -99.16, distanceM: 42 };
    await createProcedure({ ...PROMISE, ...location, notes: 'Pagará,\n"sí"' }, { id: '0010452' });

    expect(await exportCsvRecords()).toMatchObject([
      {
        Cliente: 'Fondo Altiplano',
        'Número de crédito': '0010452',
        Acreditado: 'Lucía Herrera Campos',
        Gestor: 'Ana Robles Díaz',
        'Fecha y hora local': '2027-01-08 10:30:00',
        Resultado: 'Promesa de pago',
        Observaciones: 'Pagará,\n"sí"',
        'Monto prometido': '1500.50',
        'Fecha de promesa': '2027-01-15',
        Latitud: '19.41',
        Longitud: '-99.16',
        'Distancia (m)': '42',
      },
    ]);
  });

  it('writes the offer and its response', async () => {
    const procedure = await createProcedure({ outcome: 'contact' });
    await db.insert(offers).values({
      id: randomUUID(),
      procedureId: procedure.id,
      response: 'accepted',
      monthlyCapacityCents: 120_000,
      productId: 'PLAN-9',
      productName: 'Regularízate',
      termMonths: 6,
      paymentCents: 100_000,
      totalCents: 600_000,
    });

    expect(await exportCsvRecords()).toMatchObject([
      {
        'Capacidad de pago': '1200.00',
        'Producto ofrecido': 'Regularízate',
        'Plazo (meses)': '6',
        Mensualidad: '1000.00',
        'Total de la oferta': '6000.00',
        Respuesta: 'Aceptó',
      },
    ]);
  });

  it('names every review flag', async () => {
    await createProcedure({ reviewFlags: reviewFlag.enumValues });

    expect(await exportCsvRecords()).toMatchObject([
      {
        Alertas:
          'Fuera de sitio, Sin GPS, Promesa mayor al saldo, Fuera de horario, Ubicación simulada',
      },
    ]);
  });

  it("counts each procedure's photos", async () => {
    const procedure = await createProcedure({ createdAt: '2027-01-08T10:00:00Z' });
    await createProcedure({ createdAt: '2027-01-08T11:00:00Z' });
    const photo = { procedureId: procedure.id, takenAt: procedure.createdAt };
    await db.insert(photos).values([
      { ...photo, id: randomUUID(), tag: 'facade' },
      { ...photo, id: randomUUID(), tag: 'document' },
    ]);

    expect(await exportCsvRecords()).toMatchObject([{ Fotos: '2' }, { Fotos: '0' }]);
  });

  it("selects by the collector's local date, with both ends included", async () => {
    await createProcedure({ createdAt: '2026-12-31T23:30:00-08:00', utcOffsetMinutes: -480 });
    await createProcedure({ createdAt: '2027-01-31T23:30:00-08:00', utcOffsetMinutes: -480 });
    await createProcedure({ createdAt: '2027-01-01T00:30:00-05:00', utcOffsetMinutes: -300 });
    await createProcedure({ createdAt: '2027-02-01T00:30:00-05:00', utcOffsetMinutes: -300 });

    expect(await exportCsvRecords()).toMatchObject([
      { 'Fecha y hora local': '2027-01-01 00:30:00' },
      { 'Fecha y hora local': '2027-01-31 23:30:00' },
    ]);
  });

  it('selects one client', async () => {
    await createProcedure({}, { clientName: 'Banco Uno' });
    await createProcedure({}, { clientName: 'Banco Dos' });

    expect(await exportCsvRecords('--client "Banco Dos"')).toMatchObject([
      { Cliente: 'Banco Dos' },
    ]);
  });

  it('starts with a BOM and the header, even with no procedures', async () => {
    const content = await exportFile('empty.csv');

    expect(content.toString()).toMatch(/^\uFEFFCliente,Número de crédito,/);
  });

  it.each(FORMULA_NOTES)('keeps the note "%s" from running as a formula', async (notes) => {
    await createProcedure({ notes });

    expect(await exportCsvRecords()).toMatchObject([{ Observaciones: `'${notes}` }]);
  });
});

describe('export procedures as XLSX', () => {
  it('writes amounts and dates as typed cells, and the credit number as text', async () => {
    await createProcedure(PROMISE, { id: '0010452' });

    expect(await exportProcedureSheet()).toMatchObject({
      B2: { t: 's', v: '0010452' },
      E2: { t: 'd', w: '08/01/2027 10:30' },
      I2: { t: 'n', v: 1500.5, w: '$1,500.50' },
      J2: { t: 'd', w: '15/01/2027' },
    });
  });

  it.each(FORMULA_NOTES)('writes the note "%s" as a text cell', async (notes) => {
    await createProcedure({ notes });

    expect(await exportProcedureSheet()).toMatchObject({ H2: { t: 's', v: notes } });
  });
});

describe('export procedures refuses', () => {
  it.each([
    ['--output report.pdf', 'The output file must end in .csv or .xlsx'],
    ['--output absent/report.csv', `Cannot write to the directory ${join(directory, 'absent')}`],
    ['--output report.csv --to 2026-12-31', '--from 2027-01-01 is after --to 2026-12-31'],
    ['--output report.csv --client Fondo', 'Known clients: "Fondo Altiplano"'],
  ])('%s', async (options, message) => {
    await createProcedure();

    const result = await runCommand(`${EXPORT_JANUARY} ${options}`);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(message) });
  });
});
