import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { afterAll } from 'vitest';
import { SessionsService } from '../../src/auth/sessions.service.js';
import type { Config } from '../../src/config/config.js';
import { createApp } from '../../src/create-app.js';
import type { Database } from '../../src/database/database.js';
import { DATABASE } from '../../src/database/database.module.js';
import { setUpDatabase } from './database.js';
import { createFactories } from './factories.js';

/** Gives the test file its own API, database and photo directory. Await it at the top level. */
export async function setUpApi(configOverrides: Partial<Config> = {}) {
  const database = await setUpDatabase();
  const factories = createFactories(database.db);

  const config: Config = {
    ...database.config,
    PHOTO_DIRECTORY: await mkdtemp(join(tmpdir(), 'aldaba-photos-')),
    LOG_LEVEL: 'error',
    ...configOverrides,
  };
  const app = await createApp(config);
  const server = await app.listen(0, '127.0.0.1');

  afterAll(async () => {
    await app.close();
    await rm(config.PHOTO_DIRECTORY, { recursive: true });
  });

  function createClient(token: string) {
    return supertest.agent(server).auth(token, { type: 'bearer' });
  }

  function logIn(email: string, password?: string) {
    return supertest(server).post('/auth/login').send({ email, password });
  }

  /** Inserts a user whose `client` sends their bearer token. */
  async function createSignedInUser(overrides?: Parameters<typeof factories.createUser>[0]) {
    const user = await factories.createUser(overrides);
    const { token } = await app.get(SessionsService).createSession(user.id);

    return { ...user, token, client: createClient(token) };
  }

  /** Inserts a supervisor and their collector, who has an open route with one pending visit. */
  async function createAssignment(routeOverrides?: Parameters<typeof factories.createRoute>[1]) {
    const supervisor = await createSignedInUser({ role: 'supervisor', fullName: 'Sofía Paredes' });
    const collector = await createSignedInUser({ supervisorId: supervisor.id });
    const route = await factories.createRoute(collector, routeOverrides);
    const credit = await factories.createCredit();
    const visit = await factories.createVisit(route, { creditId: credit.id });

    return { supervisor, collector, route, credit, visit };
  }

  /** Inserts another collector of the supervisor, with an empty open route. */
  async function createColleague(supervisor: { id: string }) {
    const colleague = await createSignedInUser({ supervisorId: supervisor.id });

    return { ...colleague, route: await factories.createRoute(colleague) };
  }

  return {
    ...factories,
    db: database.db,
    serverPool: app.get<Database>(DATABASE).$client,
    config,
    anonymousClient: supertest.agent(server),
    createClient,
    logIn,
    createSignedInUser,
    createAssignment,
    createColleague,
  };
}
