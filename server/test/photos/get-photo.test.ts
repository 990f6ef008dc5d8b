import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { setUpApi } from '../support/api.js';
import { getInstantInDays } from '../support/factories.js';
import { buildError, JPEG, postPhoto } from '../support/requests.js';

const api = await setUpApi();

async function createPhoto(routeOverrides = {}) {
  const { collector, credit, visit } = await api.createAssignment(routeOverrides);
  const procedure = await api.createProcedure(collector, visit);
  const upload = await postPhoto(collector, procedure).expect(201);

  return { collector, credit, url: String(upload.body.remoteUrl) };
}

describe('GET /photos/{id}', () => {
  it('returns the uploaded bytes', async () => {
    const { collector, url } = await createPhoto();

    const response = await collector.client.get(url).expect('Content-Type', 'image/jpeg');

    expect(response.body).toEqual(JPEG);
  });

  it('returns a thumbnail of 320 pixels on the long side', async () => {
    const { collector, url } = await createPhoto();

    const response = await collector.client.get(`${url}?size=thumbnail`);

    expect(await sharp(response.body).metadata()).toMatchObject({ width: 320, height: 240 });
  });

  it('shows the photo to a collector who has the credit on a later route', async () => {
    const { credit, url } = await createPhoto();
    const later = await api.createAssignment({ date: '2027-02-01' });
    await api.createVisit(later.route, { creditId: credit.id });

    const response = await later.collector.client.get(url);

    expect(response.status).toBe(200);
  });

  it('hides the thumbnail from a collector who does not have the credit', async () => {
    const { url } = await createPhoto();
    const other = await api.createAssignment();

    const response = await other.collector.client.get(`${url}?size=thumbnail`);

    expect(response).toMatchObject(buildError(404, 'photo_not_found'));
  });

  it('hides the photo from its author 8 days after the route closed', async () => {
    const { collector, url } = await createPhoto({ closesAt: getInstantInDays(-8) });

    const response = await collector.client.get(url);

    expect(response).toMatchObject(buildError(404, 'photo_not_found'));
  });

  it('answers an unknown id like a hidden photo', async () => {
    const collector = await api.createSignedInUser();

    const response = await collector.client.get(`/photos/${randomUUID()}`);

    expect(response).toMatchObject(buildError(404, 'photo_not_found'));
  });
});
