import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { openDatabase, runTransaction } from '../../src/database/database.js';
import { setUpApi } from '../support/api.js';
import { lockRow, waitForBlockedQueries } from '../support/locks.js';
import { captureLogLines } from '../support/logs.js';
import {
  buildError,
  buildOffer,
  downloadRoute,
  postLocation,
  postPhoto,
  postProcedure,
} from '../support/requests.js';
import { runMaintenanceStatement } from '../support/temporary-database.js';

const TERMINATION_TIMEOUT_MS = 10_000;

const api = await setUpApi();
const databaseName = new URL(api.config.DATABASE_URL).pathname.slice(1);

function terminateConnections(condition = 'true') {
  return runMaintenanceStatement(
    `select pg_terminate_backend(pid, ${TERMINATION_TIMEOUT_MS}) from pg_stat_activity
     where datname = '${databaseName}' and usename = current_user and ${condition}`,
  );
}

async function startOutage() {
  onTestFinished(endOutage);
  await runMaintenanceStatement(`alter database ${databaseName} allow_connections false`);
  await terminateConnections();
}

function endOutage() {
  return runMaintenanceStatement(`alter database ${databaseName} allow_connections true`);
}

beforeEach(() => {
  captureLogLines();
});

describe('during a database outage', () => {
  it('the health check fails', async () => {
    await startOutage();

    const response = await api.anonymousClient.get('/health');

    expect(response).toMatchObject(buildError(503, 'database_unavailable'));
  });

  it('a procedure gets a status that the phone retries', async () => {
    const { collector, visit } = await api.createAssignment();
    await startOutage();

    const response = await postProcedure(collector, visit);

    expect(response).toMatchObject(buildError(500, 'internal_error'));
  });
});

describe('after a database outage', () => {
  it('the health check passes', async () => {
    await startOutage();
    await endOutage();

    const response = await api.anonymousClient.get('/health');

    expect(response).toMatchObject({ status: 200, body: { status: 'ok' } });
  });

  it('every acknowledged item is there', async () => {
    const { collector, visit } = await api.createAssignment();
    const procedure = await postProcedure(collector, visit);
    const photo = await postPhoto(collector, procedure.body);
    await postLocation(collector, visit, { lat: 19.5 });

    await startOutage();
    await endOutage();

    expect(await downloadRoute(collector)).toMatchObject({
      procedures: [{ id: procedure.body.id, photos: [photo.body] }],
      borrowers: [{ capturedLat: 19.5 }],
    });
  });
});

describe('a connection that is terminated', () => {
  it('in a transaction fails the request, and the retry stores it once', async () => {
    const { collector, visit } = await api.createAssignment();
    const request = { id: randomUUID(), offer: buildOffer() };
    const lock = await lockRow(api.db, 'visits', visit.id);
    const interruptedResponse = Promise.resolve(postProcedure(collector, visit, request));
    await waitForBlockedQueries(api.db, 1);

    await terminateConnections(`wait_event_type = 'Lock'`);
    await lock.release();
    await postProcedure(collector, visit, request).expect(201);

    expect(await interruptedResponse).toMatchObject(buildError(500, 'internal_error'));
    expect(await downloadRoute(collector)).toMatchObject({ procedures: [request] });
  });

  it('just before BEGIN is returned to the pool', async () => {
    const db = openDatabase(api.config);
    onTestFinished(() => db.$client.end());
    db.$client.on('acquire', (client) => {
      vi.spyOn(client, 'query').mockRejectedValueOnce(new Error('Connection terminated'));
    });

    await expect(runTransaction(db, async () => 'unreached')).rejects.toThrow('begin');

    expect(db.$client.idleCount).toBe(db.$client.totalCount);
  });
});
