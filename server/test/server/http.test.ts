import { describe, expect, it } from 'vitest';
import { setUpApi } from '../support/api.js';
import { ROUTE_DATE } from '../support/factories.js';
import { buildError } from '../support/requests.js';

const PREVIEW_ORIGIN = 'http://localhost:8082';

const api = await setUpApi();
const corsApi = await setUpApi({ CORS_ORIGINS: [PREVIEW_ORIGIN] });

describe('framework errors', () => {
  it('report an unknown path', async () => {
    const response = await api.anonymousClient.get('/unknown');

    expect(response).toMatchObject(buildError(404, 'not_found'));
  });

  it.each(['', '{"email":', '[]', 'null'])('report the JSON body %j', async (body) => {
    const response = await api.anonymousClient.post('/auth/login').type('json').send(body);

    expect(response).toMatchObject(buildError(400, 'validation_failed'));
  });

  it('report a body of more than 256 KB', async () => {
    const response = await api.anonymousClient
      .post('/auth/login')
      .send({ email: 'x'.repeat(256 * 1024) });

    expect(response).toMatchObject(buildError(413, 'payload_too_large'));
  });

  it.each(['not-a-uuid', '%FF', '..%2F..%2Fsecret'])('report the path parameter %s', async (id) => {
    const collector = await api.createSignedInUser();

    const response = await collector.client.get(`/photos/${id}`);

    expect(response).toMatchObject(buildError(400, 'validation_failed'));
  });
});

describe('a route download', () => {
  it.each([
    ['content-encoding', 'gzip'],
    ['cache-control', 'no-store'],
    ['x-content-type-options', 'nosniff'],
  ])('has the header %s: %s', async (name, expectedValue) => {
    const { collector, route } = await api.createAssignment();
    await api.createVisit(route);

    const response = await collector.client
      .get(`/routes?date=${ROUTE_DATE}`)
      .set('Accept-Encoding', 'gzip');

    expect(response.headers[name]).toBe(expectedValue);
  });
});

describe('CORS', () => {
  it('is off by default', async () => {
    const response = await api.anonymousClient.get('/health').set('Origin', PREVIEW_ORIGIN);

    expect(response.headers).not.toHaveProperty('access-control-allow-origin');
  });

  it('allows an origin in CORS_ORIGINS', async () => {
    const response = await corsApi.anonymousClient
      .options('/procedures')
      .set('Origin', PREVIEW_ORIGIN);

    expect(response.headers['access-control-allow-origin']).toBe(PREVIEW_ORIGIN);
  });

  it('allows no other origin', async () => {
    const response = await corsApi.anonymousClient
      .get('/health')
      .set('Origin', 'http://localhost:9');

    expect(response.headers).not.toHaveProperty('access-control-allow-origin');
  });
});
