import { describe, expect, it } from 'vitest';
import { setUpApi } from '../support/api.js';
import { ROUTE_DATE } from '../support/factories.js';
import { lockRow, waitForBlockedQueries } from '../support/locks.js';
import {
  buildError,
  downloadRoute,
  postLocation,
  postProcedure,
  postReassignment,
} from '../support/requests.js';
import { CREDIT_ROW, setUpImports } from './import-support.js';

const api = await setUpApi();
const { importRows } = await setUpImports(api);

function importRoute(collector: { email: string }, credit: { id: string }) {
  return importRows('routes', [
    { fecha: ROUTE_DATE, correo_gestor: collector.email, numero_credito: credit.id },
  ]);
}

/** Sends a request while an import that replaces `visit` with `newCredit` is uncommitted. */
async function sendDuringImport<Response>(
  { collector, visit }: Awaited<ReturnType<typeof api.createAssignment>>,
  newCredit: { id: string },
  sendRequest: () => PromiseLike<Response>,
) {
  const lock = await lockRow(api.db, 'visits', visit.id);
  const importResult = importRoute(collector, newCredit);
  await waitForBlockedQueries(api.db, 1);
  const response = Promise.resolve(sendRequest());
  await waitForBlockedQueries(api.db, 2);

  await lock.release();
  await importResult;

  return response;
}

describe('during a route import', () => {
  it('a download waits and gets the new route', async () => {
    const assignment = await api.createAssignment();
    const newCredit = await api.createCredit();

    const bundle = await sendDuringImport(assignment, newCredit, () =>
      downloadRoute(assignment.collector),
    );

    expect(bundle.visits).toMatchObject([{ creditId: newCredit.id }]);
  });

  it('a reassignment of a visit that the import removes is refused', async () => {
    const assignment = await api.createAssignment();
    const { supervisor, visit } = assignment;
    const colleague = await api.createColleague(supervisor);

    const response = await sendDuringImport(assignment, await api.createCredit(), () =>
      postReassignment(supervisor, visit, colleague),
    );

    expect(response).toMatchObject(buildError(404, 'visit_not_found'));
  });
});

describe('a route import', () => {
  it('waits for a reassignment in progress and keeps the visit that it adds', async () => {
    const { supervisor, visit } = await api.createAssignment();
    const colleague = await api.createColleague(supervisor);
    const newCredit = await api.createCredit();
    const lock = await lockRow(api.db, 'visits', visit.id);
    const reassignment = Promise.resolve(postReassignment(supervisor, visit, colleague));
    await waitForBlockedQueries(api.db, 1);

    const importResult = importRoute(colleague, newCredit);
    await waitForBlockedQueries(api.db, 2);
    await Promise.all([lock.release(), reassignment, importResult]);

    const { visits } = await downloadRoute(colleague);
    expect(visits).toMatchObject([{ creditId: visit.creditId }, { creditId: newCredit.id }]);
  });

  it('does not undo a reassignment when it is repeated', async () => {
    const { supervisor, collector, credit, visit } = await api.createAssignment();
    await postReassignment(supervisor, visit, await api.createColleague(supervisor)).expect(200);

    const { exitCode } = await importRoute(collector, credit);

    expect(exitCode).toBe(0);
    expect((await downloadRoute(collector)).visits).toMatchObject([{ status: 'reassigned' }]);
  });
});

describe('while a credits import holds a new balance uncommitted', () => {
  it.each([
    ['POST /procedures', postProcedure],
    ['POST /locations', postLocation],
  ])('%s for that credit does not wait', async (_request, post) => {
    await importRows('credits', [CREDIT_ROW]);
    const { collector, route } = await api.createAssignment();
    const visit = await api.createVisit(route, { creditId: CREDIT_ROW.numero_credito });
    const otherCredit = await api.createCredit({
      clientName: CREDIT_ROW.cliente,
      balanceAsOfDate: CREDIT_ROW.fecha_corte,
    });
    const lock = await lockRow(api.db, 'borrowers', otherCredit.borrowerId);
    const importResult = importRows('credits', [
      { ...CREDIT_ROW, saldo_total: '33000.00' },
      { ...CREDIT_ROW, numero_credito: otherCredit.id },
    ]);
    await waitForBlockedQueries(api.db, 1);

    const response = await post(collector, visit);
    await lock.release();

    expect(response.status).toBe(201);
    expect(await importResult).toMatchObject({ exitCode: 0 });
  });
});
