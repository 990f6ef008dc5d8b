import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import supertest from 'supertest';
import { afterAll, describe, expect, it } from 'vitest';
import { createApp } from '../../src/create-app.js';
import { photos, procedures } from '../../src/database/schema/index.js';
import { setUpApi } from '../support/api.js';
import { getSortedStatuses, JPEG, postPhoto, postProcedure } from '../support/requests.js';

const api = await setUpApi();

const secondApp = await createApp(api.config);
const secondServer = await secondApp.listen(0, '127.0.0.1');
afterAll(() => secondApp.close());

/** One collector, with one token, connected to each instance. */
async function connectToBoth() {
  const { collector, visit } = await api.createAssignment();
  const client = supertest.agent(secondServer).auth(collector.token, { type: 'bearer' });

  return { visit, first: collector, second: { client } };
}

describe('two API instances on one database and photo directory', () => {
  it('serve a photo that the other received', async () => {
    const { visit, first, second } = await connectToBoth();
    const upload = await postPhoto(first, await api.createProcedure(first, visit)).expect(201);

    const response = await second.client.get(upload.body.remoteUrl);

    expect(response.body).toEqual(JPEG);
  });

  it('store a procedure once when both receive it', async () => {
    const { visit, first, second } = await connectToBoth();
    const id = randomUUID();

    const responses = await Promise.all([
      postProcedure(first, visit, { id }),
      postProcedure(second, visit, { id }),
    ]);

    expect(getSortedStatuses(responses)).toEqual([201, 201]);
    expect(await api.db.$count(procedures, eq(procedures.visitId, visit.id))).toBe(1);
  });

  it('store a photo once when both receive it', async () => {
    const { visit, first, second } = await connectToBoth();
    const procedure = await api.createProcedure(first, visit);
    const id = randomUUID();

    const responses = await Promise.all([
      postPhoto(first, procedure, { id }),
      postPhoto(second, procedure, { id }),
    ]);

    expect(getSortedStatuses(responses)).toEqual([201, 201]);
    expect(await api.db.$count(photos, eq(photos.procedureId, procedure.id))).toBe(1);
  });

  it('refuse a token that the other revoked', async () => {
    const { visit, first, second } = await connectToBoth();
    await postProcedure(second, visit).expect(201);

    await first.client.post('/auth/logout').expect(204);

    expect(await postProcedure(second, visit)).toMatchObject({ status: 401 });
  });
});
