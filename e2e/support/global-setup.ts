import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { importProducts } from '@/dev/backend/imports';
import {
  createDatabaseIfAbsent,
  dropDatabase,
  loadDatabaseUrl,
  replaceDatabaseName,
} from '@/dev/backend/postgres';
import { runCli } from '@/dev/backend/server';
import { SOLUTION_PRODUCTS } from '@/dev/demo/company';

import { publishRunAddresses } from './run-addresses';
import { exportPreview, startApi, startPreview } from './servers';
import { createTemplateUser } from './users';

type Cleanup = () => Promise<void>;

async function startRun(addCleanup: (cleanup: Cleanup) => void): Promise<void> {
  const databaseName = `aldaba_e2e_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(loadDatabaseUrl(), databaseName);
  await createDatabaseIfAbsent(databaseUrl);
  addCleanup(() => dropDatabase(databaseUrl));

  await runCli(databaseUrl, ['db', 'migrate']);
  await Promise.all([
    createTemplateUser(databaseUrl),
    importProducts(databaseUrl, SOLUTION_PRODUCTS),
  ]);

  const runDirectory = await mkdtemp(path.join(tmpdir(), 'aldaba-e2e-'));
  addCleanup(() => rm(runDirectory, { recursive: true }));

  const previewDirectory =
    process.env.E2E_PREVIEW_DIRECTORY ?? (await exportPreview(path.join(runDirectory, 'preview')));
  const preview = await startPreview(previewDirectory);
  addCleanup(preview.stop);

  const api = await startApi({
    DATABASE_URL: databaseUrl,
    PHOTO_DIRECTORY: path.join(runDirectory, 'photos'),
    CORS_ORIGINS: preview.url,
  });
  addCleanup(api.stop);

  publishRunAddresses({ databaseUrl, apiUrl: api.url, previewUrl: preview.url });
}

/** Starts the database, the API and the preview of one run. Playwright calls the result at its end. */
export default async function setUpRun(): Promise<Cleanup> {
  const cleanups: Cleanup[] = [];

  async function tearDownRun(): Promise<void> {
    for (const cleanup of cleanups) {
      await cleanup();
    }
  }

  try {
    await startRun((cleanup) => cleanups.unshift(cleanup));
  } catch (error) {
    await tearDownRun();
    throw error;
  }

  return tearDownRun;
}
