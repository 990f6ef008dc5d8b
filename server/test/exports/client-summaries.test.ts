import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { read, utils } from '@e965/xlsx';
import { describe, expect, it } from 'vitest';
import { offers } from '../../src/database/schema/index.js';
import { setUpCli } from '../cli/cli-support.js';
import { createFactories } from '../support/factories.js';

const { db, directory, runCommand } = await setUpCli();
const { createUser, createRoute, createCredit, createVisit, createProcedure } = createFactories(db);

async function createCollectorWithRoute() {
  const collector = await createUser();

  return { collector, route: await createRoute(collector) };
}

async function createClientVisit(clientName: string) {
  const { route } = await createCollectorWithRoute();
  const credit = await createCredit({ clientName });

  await createVisit(route, { creditId: credit.id });
}

async function exportWorkbook(options = '') {
  const fileName = `${randomUUID()}.xlsx`;
  await runCommand(
    `export procedures --from 2027-01-01 --to 2027-01-31 --output ${fileName} ${options}`,
  );

  return read(await readFile(join(directory, fileName)));
}

async function exportSummary() {
  const sheet = (await exportWorkbook()).Sheets['1. Fondo Altiplano'] ?? {};

  return Object.fromEntries(utils.sheet_to_json<[string, unknown]>(sheet, { header: 1 }));
}

describe("a client's summary sheet", () => {
  it('counts visits assigned and made, without reassigned ones', async () => {
    const { route } = await createCollectorWithRoute();
    await createVisit(route, { status: 'pending' });
    await createVisit(route, { status: 'visited' });
    await createVisit(route, { status: 'not_located' });
    await createVisit(route, { status: 'reassigned' });

    expect(await exportSummary()).toMatchObject({
      'Visitas asignadas': 3,
      'Visitas realizadas': 2,
    });
  });

  it('leaves out routes of other dates', async () => {
    const { collector, route } = await createCollectorWithRoute();
    await createVisit(route);
    await createVisit(await createRoute(collector, { date: '2027-02-01' }));

    expect(await exportSummary()).toMatchObject({ 'Visitas asignadas': 1 });
  });

  it('gives the contact rate as a share of the visits made', async () => {
    const { collector, route } = await createCollectorWithRoute();
    const refusedVisit = await createVisit(route, { status: 'visited' });
    const absentVisit = await createVisit(route, { status: 'visited' });
    await createVisit(route, { status: 'pending' });
    await createProcedure(collector, refusedVisit, { outcome: 'refused' });
    await createProcedure(collector, absentVisit, { outcome: 'absent' });

    expect(await exportSummary()).toMatchObject({ 'Tasa de contacto': 0.5 });
  });

  it("counts only a visit's latest promise", async () => {
    const { collector, route } = await createCollectorWithRoute();
    const visit = await createVisit(route);
    const promise = { outcome: 'promise', promiseDate: '2027-01-15' } as const;
    const earlier = { ...promise, promiseCents: 900_000, createdAt: '2027-01-08T16:00:00Z' };
    const later = { ...promise, promiseCents: 90_000, createdAt: '2027-01-08T16:05:00Z' };
    await createProcedure(collector, visit, later);
    await createProcedure(collector, visit, earlier);

    expect(await exportSummary()).toMatchObject({ 'Monto prometido': 900 });
  });

  it.each([
    ['accepted', 1],
    ['considering', 0],
  ] as const)('counts an offer with the response %s as %i accepted', async (response, expected) => {
    const { collector, route } = await createCollectorWithRoute();
    const procedure = await createProcedure(collector, await createVisit(route));
    await db.insert(offers).values({
      id: randomUUID(),
      procedureId: procedure.id,
      response,
      monthlyCapacityCents: 100_000,
      productId: 'PLAN-9',
      termMonths: 6,
      paymentCents: 100_000,
    });

    expect(await exportSummary()).toMatchObject({ 'Ofertas aceptadas': expected });
  });

  it('gets a name that Excel accepts, distinct from a similar client', async () => {
    await createClientVisit('Fideicomiso Irrevocable F/1234 Norte');
    await createClientVisit('Fideicomiso Irrevocable F/1234 Sur');

    expect((await exportWorkbook()).SheetNames).toEqual([
      'Gestiones',
      '1. Fideicomiso Irrevocable F 12',
      '2. Fideicomiso Irrevocable F 12',
    ]);
  });

  it("is absent from another client's workbook", async () => {
    await createClientVisit('Banco Uno');
    await createClientVisit('Banco Dos');

    const workbook = await exportWorkbook('--client "Banco Uno"');

    expect(workbook.SheetNames).toEqual(['Gestiones', '1. Banco Uno']);
  });
});
