import { getLocalDate } from '@/lib/domain/dates';

import { DEMO_TIME_ZONE } from './accounts';
import { SOLUTION_PRODUCTS } from './company';
import { buildDemoData } from './demo-data';
import { loadAccounts } from './load-accounts';
import { loadProcedures } from './load-procedures';
import { importCredits, importProducts, importRoutes } from '../backend/imports';
import { withConnection } from '../backend/postgres';
import type { BackendAddresses } from '../backend/server';

// The lock lasts until the connection closes, so parallel test workers load a day once.
const PREPARE_LOAD_SQL = `
  select pg_advisory_lock(hashtext('demo.loaded_days'));
  create schema if not exists demo;
  create table if not exists demo.loaded_days (date text primary key);
`;

async function loadDay(backend: BackendAddresses, startDate: string, nowMs: number): Promise<void> {
  const { databaseUrl } = backend;
  const { credits, assignments, procedures } = buildDemoData(startDate, nowMs);

  await Promise.all([
    loadAccounts(databaseUrl),
    importCredits(databaseUrl, credits),
    importProducts(databaseUrl, SOLUTION_PRODUCTS),
  ]);
  await importRoutes(databaseUrl, assignments);
  await loadProcedures(backend, procedures);
}

/** Publishes the demo data of the day of `nowMs`, unless the database already has it. */
export async function loadDemoData(backend: BackendAddresses, nowMs = Date.now()): Promise<void> {
  const today = getLocalDate(nowMs, DEMO_TIME_ZONE);

  await withConnection(backend.databaseUrl, async (client) => {
    await client.query(PREPARE_LOAD_SQL);
    const { rows: loadedDays } = await client.query<{ date: string }>(
      'select date from demo.loaded_days order by date',
    );

    if (loadedDays.some(({ date }) => date === today)) {
      return;
    }

    await loadDay(backend, loadedDays[0]?.date ?? today, nowMs);
    await client.query('insert into demo.loaded_days values ($1)', [today]);
  });
}
