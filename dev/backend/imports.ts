import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { stringify } from 'csv-stringify/sync';

import type { SolutionProduct } from '@/lib/api/generated';
import { formatMoney } from '@/lib/domain/money';

import type { PortfolioCredit } from './portfolio';
import { runCli } from './server';

type ImportKind = 'credits' | 'statements' | 'guarantees' | 'products' | 'routes';

/** One visit of a route. A route's visits are ordered as they are listed. */
export interface RouteAssignment {
  date: string;
  collectorEmail: string;
  creditId: string;
}

/** Writes `rows` to a CSV file and loads it with the operator's CLI. */
async function importRows(databaseUrl: string, kind: ImportKind, rows: object[]): Promise<void> {
  if (rows.length === 0) {
    return;
  }

  const directory = await mkdtemp(path.join(tmpdir(), 'aldaba-import-'));
  const filePath = path.join(directory, `${kind}.csv`);

  try {
    await writeFile(filePath, stringify(rows, { header: true, bom: true }));
    await runCli(databaseUrl, ['import', kind, filePath]);
  } finally {
    await rm(directory, { recursive: true });
  }
}

function buildCreditRow(credit: PortfolioCredit): object {
  return {
    numero_credito: credit.id,
    cliente: credit.clientName,
    producto: credit.productName,
    acreditado: credit.borrowerName,
    telefono: credit.phone,
    domicilio: credit.addressText,
    latitud: credit.point?.lat,
    longitud: credit.point?.lng,
    fecha_otorgamiento: credit.originatedOn,
    monto_original: formatMoney(credit.originalAmountCents),
    saldo_total: formatMoney(credit.balanceCents),
    saldo_vencido: formatMoney(credit.pastDueCents),
    dias_atraso: credit.daysPastDue,
    fecha_ultimo_pago: credit.lastPaymentOn,
    monto_ultimo_pago: formatMoney(credit.lastPaymentCents ?? 0),
    fecha_corte: credit.balanceAsOfDate,
  };
}

function buildStatementRows(credit: PortfolioCredit): object[] {
  return credit.statementLines.map((line) => ({
    numero_credito: credit.id,
    fecha: line.date,
    concepto: line.concept,
    cargo: formatMoney(line.chargeCents),
    abono: formatMoney(line.paymentCents),
    saldo: formatMoney(line.runningBalanceCents),
  }));
}

function buildGuaranteeRows(credit: PortfolioCredit): object[] {
  return credit.guarantees.map((guarantee) => ({
    numero_credito: credit.id,
    tipo: guarantee.kind,
    descripcion: guarantee.description,
    domicilio: guarantee.addressText,
    latitud: guarantee.point?.lat,
    longitud: guarantee.point?.lng,
  }));
}

export async function importCredits(
  databaseUrl: string,
  credits: PortfolioCredit[],
): Promise<void> {
  await importRows(databaseUrl, 'credits', credits.map(buildCreditRow));

  await Promise.all([
    importRows(databaseUrl, 'statements', credits.flatMap(buildStatementRows)),
    importRows(databaseUrl, 'guarantees', credits.flatMap(buildGuaranteeRows)),
  ]);
}

export async function importProducts(
  databaseUrl: string,
  products: SolutionProduct[],
): Promise<void> {
  const rows = products.map((product) => ({
    clave: product.id,
    nombre: product.name,
    tipo: product.kind,
    quita_maxima_pct: product.maxDiscountPct,
    plazo_minimo: product.minTermMonths,
    plazo_maximo: product.maxTermMonths,
    pago_minimo: formatMoney(product.minPaymentCents),
    activo: product.active ? 'sí' : 'no',
    cliente: product.clientName,
  }));

  await importRows(databaseUrl, 'products', rows);
}

export async function importRoutes(
  databaseUrl: string,
  assignments: RouteAssignment[],
): Promise<void> {
  const rows = assignments.map(({ date, collectorEmail, creditId }) => ({
    fecha: date,
    correo_gestor: collectorEmail,
    numero_credito: creditId,
  }));

  await importRows(databaseUrl, 'routes', rows);
}
