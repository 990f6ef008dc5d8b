import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { setUpApi } from '../support/api.js';
import { captureLogLines } from '../support/logs.js';
import {
  buildError,
  createImage,
  downloadRoute,
  getSortedStatuses,
  JPEG,
  postPhoto,
  sendConcurrently,
} from '../support/requests.js';

const MAX_BYTE_COUNT = 5 * 1024 * 1024;

const api = await setUpApi();

async function createOwnProcedure() {
  const { collector, visit } = await api.createAssignment();

  return { collector, procedure: await api.createProcedure(collector, visit) };
}

function padJpeg(byteCount: number) {
  return Buffer.concat([JPEG], byteCount);
}

describe('POST /procedures/{id}/photos', () => {
  it('returns the id and the path of the photo', async () => {
    const { collector, procedure } = await createOwnProcedure();
    const id = randomUUID();

    const response = await postPhoto(collector, procedure, { id }).expect(201);

    expect(response.body).toEqual({ id, remoteUrl: `/photos/${id}` });
  });

  it("adds the photo to the procedure's record", async () => {
    const { collector, procedure } = await createOwnProcedure();
    const photo = { tag: 'document', takenAt: '2027-01-08T16:00:00.000Z', lat: 19.4, lng: -99.15 };

    await postPhoto(collector, procedure, photo);

    expect(await downloadRoute(collector)).toMatchObject({ procedures: [{ photos: [photo] }] });
  });

  it('reads blank coordinates as absent', async () => {
    const { collector, procedure } = await createOwnProcedure();

    await postPhoto(collector, procedure, { lat: '', lng: '' });

    const { procedures } = await downloadRoute(collector);
    expect(procedures).toMatchObject([{ photos: [{ lat: null, lng: null }] }]);
  });

  it.each([{ id: '../photo' }, { tag: 'selfie' }, { lat: 19.4 }, { lat: 'north', lng: 'west' }])(
    'rejects the fields %j',
    async (fields) => {
      const { collector, procedure } = await createOwnProcedure();

      const response = await postPhoto(collector, procedure, fields);

      expect(response).toMatchObject(buildError(400, 'validation_failed'));
    },
  );

  it('rejects a request with no file', async () => {
    const { collector, procedure } = await createOwnProcedure();

    const response = await collector.client
      .post(`/procedures/${procedure.id}/photos`)
      .field({ id: randomUUID(), tag: 'facade', takenAt: '2027-01-08T16:00:00Z' });

    expect(response).toMatchObject(buildError(400, 'validation_failed'));
  });

  it('stores no row when the file cannot be written', async () => {
    captureLogLines();
    const { collector, procedure } = await createOwnProcedure();
    const id = randomUUID();
    const filePath = join(api.config.PHOTO_DIRECTORY, id.slice(0, 2), `${id}.original.jpg`);
    await mkdir(filePath, { recursive: true });

    await postPhoto(collector, procedure, { id }).expect(500);

    expect(await downloadRoute(collector)).toMatchObject({ procedures: [{ photos: [] }] });
  });
});

describe('the uploaded file', async () => {
  it.each([
    ['empty', Buffer.alloc(0)],
    ['a PNG', await createImage(8, 8).png().toBuffer()],
    ['a truncated JPEG', JPEG.subarray(0, -200)],
    ['a JPEG of more than 4096 x 4096 pixels', await createImage(4097, 4096).jpeg().toBuffer()],
  ])('is rejected when it is %s', async (_description, file) => {
    const { collector, procedure } = await createOwnProcedure();

    const response = await postPhoto(collector, procedure, {}, file);

    expect(response).toMatchObject(buildError(400, 'invalid_photo'));
  });

  it('is accepted at exactly 5 MB', async () => {
    const { collector, procedure } = await createOwnProcedure();

    const response = await postPhoto(collector, procedure, {}, padJpeg(MAX_BYTE_COUNT));

    expect(response.status).toBe(201);
  });

  it('is rejected at one byte more than 5 MB', async () => {
    const { collector, procedure } = await createOwnProcedure();

    const response = await postPhoto(collector, procedure, {}, padJpeg(MAX_BYTE_COUNT + 1));

    expect(response).toMatchObject(buildError(413, 'photo_too_large'));
  });
});

describe('the limit of 10 photos', () => {
  it('rejects the eleventh', async () => {
    const { collector, procedure } = await createOwnProcedure();
    await sendConcurrently(10, () => postPhoto(collector, procedure));

    const response = await postPhoto(collector, procedure);

    expect(response).toMatchObject(buildError(409, 'photo_limit_reached'));
  });

  it('holds under 16 concurrent uploads', async () => {
    const { collector, procedure } = await createOwnProcedure();

    await sendConcurrently(16, () => postPhoto(collector, procedure));

    const { procedures } = await downloadRoute(collector);
    expect(procedures[0]?.photos).toHaveLength(10);
  });

  it('still acknowledges a repeat of the tenth after a lost response', async () => {
    const { collector, procedure } = await createOwnProcedure();
    await sendConcurrently(9, () => postPhoto(collector, procedure));
    const tenth = await postPhoto(collector, procedure);

    const response = await postPhoto(collector, procedure, { id: tenth.body.id });

    expect(response).toMatchObject({ status: 201, body: tenth.body });
  });
});

describe('a repeated photo id', () => {
  it('is acknowledged each time and stored once when sent concurrently', async () => {
    const { collector, procedure } = await createOwnProcedure();
    const id = randomUUID();

    const responses = await sendConcurrently(4, () => postPhoto(collector, procedure, { id }));

    expect(getSortedStatuses(responses)).toEqual([201, 201, 201, 201]);
    expect(await downloadRoute(collector)).toMatchObject({ procedures: [{ photos: [{ id }] }] });
  });

  it("cannot replace another collector's file", async () => {
    const id = randomUUID();
    const owner = await createOwnProcedure();
    await postPhoto(owner.collector, owner.procedure, { id }, JPEG);
    const { collector, procedure } = await createOwnProcedure();

    await postPhoto(collector, procedure, { id }, padJpeg(20_000)).expect(409);

    const response = await owner.collector.client.get(`/photos/${id}`);
    expect(response.body).toEqual(JPEG);
  });
});
