import { beforeEach, describe, expect, it } from 'vitest';
import { guarantees } from '../../src/database/schema/index.js';
import { createFactories } from '../support/factories.js';
import { setUpImports } from './import-support.js';

const { db, importRows } = await setUpImports();
const { createCredit, createGuarantee } = createFactories(db);

const GUARANTEE_ROW = { numero_credito: 'A', tipo: 'inmueble', descripcion: 'Local de 40 m²' };

beforeEach(async () => {
  await createCredit({ id: 'A' });
});

describe('import guarantees', () => {
  it.each([
    ['Inmueble', 'real_estate'],
    ['VEHICULO', 'vehicle'],
    ['otra', 'other'],
    ['real_estate', 'real_estate'],
  ])('stores the kind "%s" as %s', async (label, kind) => {
    await importRows('guarantees', [{ ...GUARANTEE_ROW, tipo: label }]);

    expect(await db.select().from(guarantees)).toMatchObject([
      { creditId: 'A', kind, description: 'Local de 40 m²' },
    ]);
  });

  it('updates by credit and description, and keeps the captured location', async () => {
    const stored = await createGuarantee(
      { id: 'A' },
      { description: 'Local de 40 m²', capturedLat: 19.5, capturedLng: -99.2 },
    );

    await importRows('guarantees', [{ ...GUARANTEE_ROW, latitud: 19.4, longitud: -99.1 }]);

    expect(await db.select().from(guarantees)).toEqual([
      { ...stored, kind: 'real_estate', lat: 19.4, lng: -99.1 },
    ]);
  });

  it('accepts one description on two credits', async () => {
    await createCredit({ id: 'B' });

    await importRows('guarantees', [GUARANTEE_ROW, { ...GUARANTEE_ROW, numero_credito: 'B' }]);

    expect(await db.$count(guarantees)).toBe(2);
  });

  it('refuses one description twice on a credit', async () => {
    const { stderr } = await importRows('guarantees', [GUARANTEE_ROW, GUARANTEE_ROW]);

    expect(stderr).toContain('Row 3, column descripcion: "Local de 40 m²" duplicates row 2');
  });

  it('refuses an unknown credit', async () => {
    const { stderr } = await importRows('guarantees', [{ ...GUARANTEE_ROW, numero_credito: 'Z' }]);

    expect(stderr).toContain('Row 2, column numero_credito: "Z" is not a known credit');
  });
});
