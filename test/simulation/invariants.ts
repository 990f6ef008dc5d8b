import assert from 'node:assert/strict';

import { listQueue } from '../field-work';
import { readRoute } from '../test-phone';
import type { Simulation } from './simulation';

function mapStatusById(visits: { id: string; status: string }[]) {
  return Object.fromEntries(visits.map(({ id, status }) => [id, status]));
}

export async function assertNoVisitReverted({ phone, workedVisitIds }: Simulation): Promise<void> {
  const { visits } = await readRoute(phone);
  const revertedVisits = visits.filter(
    ({ id, status }) => status === 'pending' && workedVisitIds.has(id),
  );

  assert.deepEqual(revertedVisits, [], 'A visit with a procedure must not be pending');
}

export async function assertFinalState({
  phone,
  savedIds,
  prematurePaths,
}: Simulation): Promise<void> {
  const { procedures, locations, visits } = phone.server.data;
  const serverIds = [
    ...procedures,
    ...procedures.flatMap(({ photos }) => photos),
    ...procedures.flatMap(({ offer }) => offer ?? []),
    ...locations,
  ].map(({ id }) => id);
  const serverVisits = visits.filter(({ routeId }) => routeId === phone.bundle.route.id);
  const phoneVisits = (await readRoute(phone)).visits;
  const unsyncedItems = (await listQueue(phone)).filter(({ syncState }) => syncState !== 'synced');

  assert.deepEqual(
    serverIds.sort(),
    savedIds.sort(),
    'The server must have each saved item exactly once',
  );
  assert.deepEqual(prematurePaths, [], 'A photo must not be sent ahead of its procedure');
  assert.deepEqual(unsyncedItems, [], 'Every queue item must be synced');
  assert.deepEqual(
    mapStatusById(phoneVisits),
    mapStatusById(serverVisits),
    'The phone and the server must agree on each visit',
  );
}
