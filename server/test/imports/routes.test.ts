import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { getOnlyRow } from '../../src/database/database.js';
import { capturedLocations, routes, users, visits } from '../../src/database/schema/index.js';
import { createFactories } from '../support/factories.js';
import { setUpImports } from './import-support.js';

const { db, runCommand, importRows } = await setUpImports();
const { createUser, createCredit } = createFactories(db);

const DATE = '2099-01-15';
const ANA = 'ana@example.com';
const BETO = 'beto@example.com';

function buildRows(collectorEmail: string, creditIds: string[], cells = {}) {
  return creditIds.map((creditId) => ({
    fecha: DATE,
    correo_gestor: collectorEmail,
    numero_credito: creditId,
    ...cells,
  }));
}

async function selectCreditIds(collectorEmail: string) {
  const rows = await db
    .select({ creditId: visits.creditId })
    .from(visits)
    .innerJoin(routes, eq(routes.id, visits.routeId))
    .innerJoin(users, eq(users.id, routes.collectorId))
    .where(eq(users.email, collectorEmail))
    .orderBy(visits.order);

  return rows.map((row) => row.creditId);
}

function markRoutesDownloaded() {
  return db.update(routes).set({ downloadedAt: new Date().toISOString() });
}

beforeEach(async () => {
  await createUser({ email: ANA, timeZone: 'America/Tijuana' });
  await createUser({ email: BETO });
  await Promise.all(['A', 'B', 'C'].map((id) => createCredit({ id })));
});

describe('import routes', () => {
  it('orders the visits by orden', async () => {
    await importRows('routes', [
      ...buildRows(ANA, ['A'], { orden: 20 }),
      ...buildRows(ANA, ['B'], { orden: 3 }),
    ]);

    expect(await selectCreditIds(ANA)).toEqual(['B', 'A']);
  });

  it("uses the file's order without orden", async () => {
    await importRows('routes', buildRows(ANA, ['C', 'A', 'B']));

    expect(await selectCreditIds(ANA)).toEqual(['C', 'A', 'B']);
  });

  it('matches an email in any case', async () => {
    await importRows('routes', buildRows('Ana@Example.com', ['A']));

    expect(await selectCreditIds(ANA)).toEqual(['A']);
  });

  it("closes a route at the end of its date in the collector's time zone", async () => {
    await importRows('routes', buildRows(ANA, ['A']));

    expect(await db.select().from(routes)).toMatchObject([
      { closesAt: '2099-01-16T08:00:00.000Z' },
    ]);
  });

  it('accepts one credit on two dates', async () => {
    await importRows('routes', [
      ...buildRows(ANA, ['A']),
      ...buildRows(ANA, ['A'], { fecha: '2099-01-16' }),
    ]);

    expect(await selectCreditIds(ANA)).toEqual(['A', 'A']);
  });

  it('points out a route whose date has passed', async () => {
    const { stdout } = await importRows('routes', buildRows(ANA, ['A'], { fecha: '2020-01-15' }));

    expect(stdout).toContain('Routes that are already closed, and so read-only: 1.');
  });

  it.each([
    ['an unknown credit', buildRows(ANA, ['Z']), 'numero_credito: "Z" is not a known credit'],
    [
      'an unknown collector',
      buildRows('zoe@example.com', ['A']),
      'correo_gestor: "zoe@example.com" is not a known collector',
    ],
    [
      'one credit on two routes of a date',
      [...buildRows(ANA, ['A']), ...buildRows(BETO, ['A'])],
      'numero_credito: "A" duplicates row 2',
    ],
  ])('refuses %s', async (_description, rows, message) => {
    const { stderr } = await importRows('routes', rows);

    expect(stderr).toContain(message);
  });

  it.each([
    [{ role: 'supervisor' }, 'is not a known collector'],
    [{ active: false }, 'is disabled'],
  ] as const)('refuses a user with %j', async (overrides, message) => {
    const { email } = await createUser(overrides);

    const { stderr } = await importRows('routes', buildRows(email, ['A']));

    expect(stderr).toContain(`Row 2, column correo_gestor: "${email}" ${message}`);
  });
});

describe('import routes, repeated', () => {
  beforeEach(async () => {
    await importRows('routes', buildRows(ANA, ['A', 'B']));
  });

  it('changes nothing when the file is the same', async () => {
    const { stdout } = await importRows('routes', buildRows(ANA, ['A', 'B']));

    expect(stdout).toBe('Imported visits: 0 created, 0 updated, 2 unchanged.\n');
  });

  it('replaces a route that is not downloaded', async () => {
    await importRows('routes', buildRows(ANA, ['C', 'A']));

    expect(await selectCreditIds(ANA)).toEqual(['C', 'A']);
  });

  it('moves a credit between two routes that the file replaces', async () => {
    await importRows('routes', [...buildRows(ANA, ['A']), ...buildRows(BETO, ['B'])]);

    expect(await selectCreditIds(ANA)).toEqual(['A']);
    expect(await selectCreditIds(BETO)).toEqual(['B']);
  });

  it('only appends to a downloaded route', async () => {
    await markRoutesDownloaded();

    await importRows('routes', buildRows(ANA, ['C', 'B']));

    expect(await selectCreditIds(ANA)).toEqual(['A', 'B', 'C']);
  });

  it("keeps a visit's status", async () => {
    await db.update(visits).set({ status: 'visited' });

    await importRows('routes', buildRows(ANA, ['A']));

    expect(await db.$count(visits, eq(visits.status, 'visited'))).toBe(2);
  });

  it('keeps a visit that has a captured location', async () => {
    const visit = await db.select().from(visits).where(eq(visits.creditId, 'B')).then(getOnlyRow);
    const { collectorId } = await db.select().from(routes).then(getOnlyRow);
    const location = { lat: 19.4, lng: -99.1, capturedAt: `${DATE}T16:00:00Z` };
    await db
      .insert(capturedLocations)
      .values({ ...location, id: randomUUID(), visitId: visit.id, collectorId });

    await importRows('routes', buildRows(ANA, ['A', 'C']));

    expect(await selectCreditIds(ANA)).toEqual(['A', 'B', 'C']);
  });

  it('does not reopen a closed route', async () => {
    await runCommand(`routes close --date ${DATE}`);
    const closedRoutes = await db.select().from(routes);

    await importRows('routes', buildRows(ANA, ['A', 'B']));

    expect(await db.select().from(routes)).toEqual(closedRoutes);
  });

  it('accepts the same file after its collector is disabled', async () => {
    await runCommand(`users disable --email ${ANA}`);

    expect(await importRows('routes', buildRows(ANA, ['A', 'B']))).toMatchObject({ exitCode: 0 });
  });

  it('refuses to take a credit from a downloaded route', async () => {
    await markRoutesDownloaded();

    const { stderr } = await importRows('routes', [
      ...buildRows(ANA, ['A']),
      ...buildRows(BETO, ['B']),
    ]);

    expect(stderr).toContain(`"B" is already on the route of ${ANA} for that date`);
  });

  it('refuses to take a credit from a route that the file lacks', async () => {
    const { stderr } = await importRows('routes', buildRows(BETO, ['B']));

    expect(stderr).toContain(`"B" is already on the route of ${ANA} for that date`);
  });
});
