import { expect, type Page } from '@playwright/test';

import type { PortfolioCredit } from '@/dev/backend/portfolio';

import type { AppDriver } from './app-driver';
import { queryDatabase } from './database';
import { assignRoute } from './routes';
import type { TestUser } from './users';

/** Gives `collector` a route with `credit`, downloads it and opens that credit. */
export async function openVisit(
  app: AppDriver,
  collector: TestUser,
  credit: PortfolioCredit,
): Promise<void> {
  await assignRoute(collector, [credit]);
  await app.signIn(collector);
  await app.downloadRoute();
  await app.page.getByText(credit.borrowerName).click();
}

export async function startProcedure(page: Page, outcomeName: string): Promise<void> {
  await page.getByRole('button', { name: /Nueva gestión|New procedure/ }).click();
  await page.getByRole('radio', { name: outcomeName }).click();
}

export async function saveProcedure(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Guardar gestión' }).click();
  await expect(page.getByRole('tab', { name: 'Historial' })).toBeVisible();
}

export function queryProcedures(credit: PortfolioCredit) {
  return queryDatabase(
    `select outcome, notes, promise_cents, promise_date::text, distance_m, review_flags::text[],
       array(select tag::text from photos where procedure_id = procedures.id order by taken_at) as photo_tags
     from procedures where credit_id = $1`,
    [credit.id],
  );
}
