import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { Agent } from 'supertest';
import { routeBundleSchema } from '../../src/routes/routes.schemas.js';
import { ROUTE_DATE } from './factories.js';

type Sender = { client: Agent };
type Visit = { id: string; creditId: string };

export function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'gray' } });
}

export const JPEG = await createImage(800, 600).jpeg().toBuffer();

/** By default it is recorded at the borrower's door within contact hours, so it has no flags. */
export function postProcedure({ client }: Sender, visit: Visit, overrides = {}) {
  return client.post('/procedures').send({
    id: randomUUID(),
    visitId: visit.id,
    creditId: visit.creditId,
    createdAt: `${ROUTE_DATE}T10:30:00-06:00`,
    outcome: 'absent',
    lat: 19.4,
    lng: -99.15,
    accuracyM: 8,
    ...overrides,
  });
}

export function buildOffer(overrides = {}) {
  return {
    id: randomUUID(),
    response: 'accepted',
    monthlyCapacityCents: 100_000,
    productId: 'PLAN-12',
    termMonths: 6,
    paymentCents: 100_000,
    ...overrides,
  };
}

export function postPhoto(
  { client }: Sender,
  procedure: { id: string },
  overrides = {},
  file: Buffer = JPEG,
) {
  return client
    .post(`/procedures/${procedure.id}/photos`)
    .field({ id: randomUUID(), tag: 'facade', takenAt: `${ROUTE_DATE}T16:29:00Z`, ...overrides })
    .attach('file', file, 'photo.jpg');
}

export function postLocation({ client }: Sender, visit: Visit, overrides = {}) {
  return client.post('/locations').send({
    id: randomUUID(),
    visitId: visit.id,
    lat: 19.41,
    lng: -99.16,
    capturedAt: '2025-03-10T16:00:00Z',
    ...overrides,
  });
}

export function postReassignment(
  { client }: Sender,
  visit: { id: string },
  collector: { id: string },
) {
  return client.post(`/visits/${visit.id}/reassign`).send({ collectorId: collector.id });
}

export async function downloadRoute({ client }: Sender) {
  const response = await client.get(`/routes?date=${ROUTE_DATE}`).expect(200);

  return routeBundleSchema.parse(response.body);
}

export function sendConcurrently<Response>(count: number, sendRequest: () => Promise<Response>) {
  return Promise.all(Array.from({ length: count }, sendRequest));
}

export function getSortedStatuses(responses: { status: number }[]) {
  return responses.map((response) => response.status).toSorted((first, second) => first - second);
}

/** The expected shape of an error response, for `toMatchObject`. */
export function buildError(status: number, code: string) {
  return { status, body: { code } };
}
