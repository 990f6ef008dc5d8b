import { describe, expect, it } from 'vitest';
import { solutionProducts } from '../../src/database/schema/index.js';
import { omitColumns, setUpImports } from './import-support.js';

const { db, importRows } = await setUpImports();

const PRODUCT_ROW = {
  clave: 'QUITA-35',
  nombre: 'Liquida con quita',
  tipo: 'Liquidación con quita',
  quita_maxima_pct: '35.1%',
  plazo_minimo: '1',
  plazo_maximo: '6',
  pago_minimo: '$400.00',
  activo: 'Sí',
  cliente: 'Fondo Sierra Madre',
};

const STORED_PRODUCT = {
  id: 'QUITA-35',
  name: 'Liquida con quita',
  kind: 'settlement_discount',
  maxDiscountPct: 35.1,
  minTermMonths: 1,
  maxTermMonths: 6,
  minPaymentCents: 40_000,
  active: true,
  clientName: 'Fondo Sierra Madre',
};

describe('import products', () => {
  it('stores a product', async () => {
    await importRows('products', [PRODUCT_ROW]);

    expect(await db.select().from(solutionProducts)).toEqual([STORED_PRODUCT]);
  });

  it('makes a product active for every client when those columns are absent', async () => {
    await importRows('products', [omitColumns(PRODUCT_ROW, 'activo', 'cliente')]);

    expect(await db.select().from(solutionProducts)).toMatchObject([
      { active: true, clientName: null },
    ]);
  });

  it('does not take the key TOTAL for a row of totals', async () => {
    await importRows('products', [{ ...PRODUCT_ROW, clave: 'TOTAL' }]);

    expect(await db.select().from(solutionProducts)).toMatchObject([{ id: 'TOTAL' }]);
  });

  it('changes nothing when the file is repeated', async () => {
    await importRows('products', [PRODUCT_ROW]);

    const { stdout } = await importRows('products', [PRODUCT_ROW]);

    expect(stdout).toContain('0 created, 0 updated, 1 unchanged');
  });

  it('updates by key', async () => {
    await importRows('products', [PRODUCT_ROW]);

    await importRows('products', [{ ...PRODUCT_ROW, activo: 'no' }]);

    expect(await db.select().from(solutionProducts)).toEqual([
      { ...STORED_PRODUCT, active: false },
    ]);
  });

  it('points out a client that no credit has', async () => {
    const { stdout } = await importRows('products', [{ ...PRODUCT_ROW, cliente: 'Fondo Siera' }]);

    expect(stdout).toContain('No credit has the client "Fondo Siera"');
  });

  it.each([
    ['tipo', 'descuento', 'must be one of: liquidación con quita, plan de pagos, reestructura'],
    ['plazo_minimo', '7', 'is above the maximum term'],
    ['plazo_minimo', '0', 'must be between 1 and 600'],
    ['activo', '', 'must not be empty'],
  ])('refuses %s "%s"', async (header, value, message) => {
    const { stderr } = await importRows('products', [{ ...PRODUCT_ROW, [header]: value }]);

    expect(stderr).toContain(`Row 2, column ${header}: "${value}" ${message}`);
  });

  it('refuses a duplicate key', async () => {
    const { stderr } = await importRows('products', [PRODUCT_ROW, PRODUCT_ROW]);

    expect(stderr).toContain('Row 3, column clave: "QUITA-35" duplicates row 2');
  });
});
