import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { type Options, stringify } from 'csv-stringify/sync';
import { eq } from 'drizzle-orm';
import { borrowers, credits } from '../../src/database/schema/index.js';
import { setUpCli, type TestDatabase } from '../cli/cli-support.js';

export const CREDIT_ROW = {
  numero_credito: '0010452',
  cliente: 'Fondo Sierra Madre',
  producto: 'Crédito personal',
  acreditado: 'Inés Montaño Ríos',
  telefono: '5500000452',
  domicilio: 'Mérida 120, Roma Norte',
  latitud: '19.41871',
  longitud: '-99.15762',
  fecha_otorgamiento: '2024-02-19',
  monto_original: '40000.00',
  saldo_total: '32150.75',
  saldo_vencido: '5400.00',
  dias_atraso: '95',
  fecha_ultimo_pago: '2025-11-05',
  monto_ultimo_pago: '1800.00',
  fecha_corte: '2026-03-05',
};

/** What CREDIT_ROW stores. */
export const STORED_CREDIT = {
  id: '0010452',
  clientName: 'Fondo Sierra Madre',
  productName: 'Crédito personal',
  fullName: 'Inés Montaño Ríos',
  phoneMasked: '•• •••• 0452',
  addressText: 'Mérida 120, Roma Norte',
  registeredLat: 19.41871,
  registeredLng: -99.15762,
  originatedOn: '2024-02-19',
  originalAmountCents: 4_000_000,
  balanceCents: 3_215_075,
  pastDueCents: 540_000,
  daysPastDue: 95,
  lastPaymentOn: '2025-11-05',
  lastPaymentCents: 180_000,
  balanceAsOfDate: '2026-03-05',
};

export function formatCsv(rows: object[], options: Options = {}) {
  return stringify(rows, { header: true, ...options });
}

export function omitColumns(row: object, ...headers: string[]) {
  return Object.fromEntries(Object.entries(row).filter(([header]) => !headers.includes(header)));
}

export async function setUpImports(sharedDatabase?: TestDatabase) {
  const cli = await setUpCli(sharedDatabase);

  async function importFile(kind: string, content: string | Buffer, fileName = 'input.csv') {
    await writeFile(join(cli.directory, fileName), content);

    return cli.runCommand(`import ${kind} ${fileName}`);
  }

  function importRows(kind: string, rows: object[]) {
    return importFile(kind, formatCsv(rows));
  }

  /** Returns each credit merged with its borrower. */
  async function selectCredits() {
    const rows = await cli.db
      .select()
      .from(credits)
      .innerJoin(borrowers, eq(borrowers.id, credits.borrowerId))
      .orderBy(credits.id);

    return rows.map((row) => ({ ...row.borrowers, ...row.credits }));
  }

  return { ...cli, importFile, importRows, selectCredits };
}
