import { eq } from 'drizzle-orm';
import type { Agent, Test } from 'supertest';
import { describe, expect, it } from 'vitest';
import { users } from '../../src/database/schema/index.js';
import { createOpenApiDocument } from '../../src/openapi/openapi-document.js';
import { setUpApi } from '../support/api.js';
import { PASSWORD, ROUTE_DATE } from '../support/factories.js';
import {
  buildError,
  postLocation,
  postPhoto,
  postProcedure,
  postReassignment,
} from '../support/requests.js';

const api = await setUpApi();

/** One team's records, and every kind of user who might ask for them. */
async function createScenario() {
  const { supervisor, collector, visit } = await api.createAssignment();
  const procedure = await api.createProcedure(collector, visit, { reviewFlags: ['no_gps'] });
  const photo = await postPhoto(collector, procedure).expect(201);

  return {
    collector,
    supervisor,
    otherCollector: await api.createSignedInUser({ supervisorId: supervisor.id }),
    colleague: await api.createColleague(supervisor),
    otherSupervisor: await api.createSignedInUser({ role: 'supervisor' }),
    visit,
    procedure,
    photoUrl: String(photo.body.remoteUrl),
  };
}

type Scenario = Awaited<ReturnType<typeof createScenario>>;

interface Endpoint {
  name: string;
  send: (client: Agent, scenario: Scenario) => Test;
  statuses: Record<(typeof SENDERS)[number], number>;
}

const SENDERS = ['collector', 'otherCollector', 'supervisor', 'otherSupervisor'] as const;

const PUBLIC_ENDPOINT_NAMES = ['GET /health', 'POST /auth/login'];

const ENDPOINTS: Endpoint[] = [
  {
    name: 'POST /auth/logout',
    send: (client) => client.post('/auth/logout'),
    statuses: { collector: 204, otherCollector: 204, supervisor: 204, otherSupervisor: 204 },
  },
  {
    name: 'POST /auth/password',
    send: (client) =>
      client.post('/auth/password').send({ currentPassword: PASSWORD, newPassword: PASSWORD }),
    statuses: { collector: 204, otherCollector: 204, supervisor: 204, otherSupervisor: 204 },
  },
  {
    name: 'GET /routes',
    send: (client, { collector }) =>
      client.get(`/routes?date=${ROUTE_DATE}&collectorId=${collector.id}`),
    statuses: { collector: 200, otherCollector: 403, supervisor: 200, otherSupervisor: 404 },
  },
  {
    name: 'GET /routes/status',
    send: (client, { collector }) =>
      client.get(`/routes/status?date=${ROUTE_DATE}&collectorId=${collector.id}`),
    statuses: { collector: 200, otherCollector: 404, supervisor: 403, otherSupervisor: 403 },
  },
  {
    name: 'POST /procedures',
    send: (client, { visit }) => postProcedure({ client }, visit),
    statuses: { collector: 201, otherCollector: 404, supervisor: 403, otherSupervisor: 403 },
  },
  {
    name: 'POST /procedures/{id}/photos',
    send: (client, { procedure }) => postPhoto({ client }, procedure),
    statuses: { collector: 201, otherCollector: 404, supervisor: 403, otherSupervisor: 403 },
  },
  {
    name: 'GET /photos/{id}',
    send: (client, { photoUrl }) => client.get(photoUrl),
    statuses: { collector: 200, otherCollector: 404, supervisor: 200, otherSupervisor: 404 },
  },
  {
    name: 'POST /locations',
    send: (client, { visit }) => postLocation({ client }, visit),
    statuses: { collector: 201, otherCollector: 404, supervisor: 403, otherSupervisor: 403 },
  },
  {
    name: 'POST /visits/{id}/reassign',
    send: (client, { visit, colleague }) => postReassignment({ client }, visit, colleague),
    statuses: { collector: 403, otherCollector: 403, supervisor: 200, otherSupervisor: 404 },
  },
  {
    name: 'GET /collectors/summary',
    send: (client) => client.get(`/collectors/summary?date=${ROUTE_DATE}`),
    statuses: { collector: 403, otherCollector: 403, supervisor: 200, otherSupervisor: 200 },
  },
  {
    name: 'GET /procedures/flagged',
    send: (client) => client.get('/procedures/flagged'),
    statuses: { collector: 403, otherCollector: 403, supervisor: 200, otherSupervisor: 200 },
  },
  {
    name: 'POST /procedures/{id}/review',
    send: (client, { procedure }) => client.post(`/procedures/${procedure.id}/review`),
    statuses: { collector: 403, otherCollector: 403, supervisor: 200, otherSupervisor: 404 },
  },
];

it('lists every endpoint of the API', async () => {
  const { paths } = await createOpenApiDocument();

  const documentedNames = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );

  const listedNames = [...PUBLIC_ENDPOINT_NAMES, ...ENDPOINTS.map((endpoint) => endpoint.name)];
  expect(listedNames.toSorted()).toEqual(documentedNames.toSorted());
});

describe.each(ENDPOINTS)('$name', ({ send, statuses }) => {
  it('rejects an anonymous request', async () => {
    const response = await send(api.anonymousClient, await createScenario());

    expect(response).toMatchObject(buildError(401, 'unauthorized'));
  });

  it.each(['collector', 'supervisor'] as const)(
    'rejects a %s who was disabled after signing in',
    async (sender) => {
      const scenario = await createScenario();
      await api.db.update(users).set({ active: false }).where(eq(users.id, scenario[sender].id));

      const response = await send(scenario[sender].client, scenario);

      expect(response).toMatchObject(buildError(403, 'account_disabled'));
    },
  );

  it.each(SENDERS)('gives %s the expected status', async (sender) => {
    const scenario = await createScenario();

    const response = await send(scenario[sender].client, scenario);

    expect(response.status).toBe(statuses[sender]);
  });
});
