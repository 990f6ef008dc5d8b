import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import supertest from 'supertest';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { createApp } from '../../src/create-app.js';
import { postPhoto, postProcedure } from '../support/requests.js';
import { createTemporaryDatabase } from '../support/temporary-database.js';
import { createCommandRunner, getSamplePath, setUpDirectory } from './cli-support.js';

const DATE = '2099-01-15';
const CREDENTIALS = { email: 'ana@example.com', password: 'una clave larga' };

const { config, drop } = await createTemporaryDatabase();
afterAll(drop);

const directory = await setUpDirectory();
const runCommand = createCommandRunner(config, directory);

async function runSuccessfully(commandLine: string, input?: string) {
  expect(await runCommand(commandLine, input)).toMatchObject({ exitCode: 0, stderr: '' });
}

async function createStaff() {
  await runSuccessfully('users create --email sol@example.com --name "Sol Paz" --role supervisor');
  await runSuccessfully(
    `users create --email ${CREDENTIALS.email} --name "Ana Robles" --role collector --supervisor sol@example.com --password-stdin`,
    CREDENTIALS.password,
  );
}

async function importSamples() {
  // The sample route is too old to download, so it gets a date on which it is open.
  const sampleRoutes = await readFile(getSamplePath('routes'), 'utf8');
  await writeFile(join(directory, 'routes.csv'), sampleRoutes.replaceAll('2026-03-06', DATE));

  await runSuccessfully(`import credits "${getSamplePath('credits')}"`);
  await runSuccessfully(`import statements "${getSamplePath('statements')}"`);
  await runSuccessfully(`import guarantees "${getSamplePath('guarantees')}"`);
  await runSuccessfully(`import products "${getSamplePath('products')}"`);
  await runSuccessfully('import routes routes.csv');
}

async function startApiAndSignIn() {
  const app = await createApp({ ...config, PHOTO_DIRECTORY: directory, LOG_LEVEL: 'error' });
  onTestFinished(() => app.close());

  const client = supertest.agent(await app.listen(0, '127.0.0.1'));
  const session = await client.post('/auth/login').send(CREDENTIALS).expect(200);

  return { client: client.auth(session.body.token, { type: 'bearer' }) };
}

it("goes from an empty database to a client's report", async () => {
  await runSuccessfully('db migrate');
  await createStaff();
  await importSamples();
  const collector = await startApiAndSignIn();

  const { body: bundle } = await collector.client.get(`/routes?date=${DATE}`).expect(200);
  expect(bundle).toMatchObject({
    visits: [{ creditId: '0020881' }, { creditId: '0010452' }, { creditId: 'AU-7731' }],
    statementLines: { length: 4 },
    guarantees: { length: 2 },
    products: { length: 2 },
  });

  const { body: procedure } = await postProcedure(collector, bundle.visits[0], {
    createdAt: `${DATE}T10:30:00-06:00`,
    outcome: 'promise',
    promiseCents: 310_000,
    promiseDate: '2099-01-20',
  }).expect(201);
  await postPhoto(collector, procedure).expect(201);

  await runSuccessfully(
    `export procedures --from ${DATE} --to ${DATE} --client "Fondo Sierra Madre" --output report.csv`,
  );
  const report = parse(await readFile(join(directory, 'report.csv')), { bom: true, columns: true });
  expect(report).toMatchObject([
    {
      'Número de crédito': '0020881',
      Acreditado: 'Joaquín Peña Lozano',
      Gestor: 'Ana Robles',
      Resultado: 'Promesa de pago',
      'Monto prometido': '3100.00',
      Fotos: '1',
    },
  ]);
});
