import type { Page } from '@playwright/test';

import type { PortfolioCredit } from '@/dev/backend/portfolio';
import { addDays } from '@/lib/domain/dates';
import { MAX_AMOUNT_CENTS } from '@/lib/domain/money';
import { buildProduct } from '@/test/factories';

import { insertRecord, queryDatabase } from './support/database';
import { buildCredit } from './support/factories';
import { expect, test } from './support/fixtures';
import { openVisit } from './support/visit-steps';

async function startOffer(page: Page, capacity: string) {
  await page.getByRole('button', { name: /Ofrecer solución|Offer solution/ }).click();
  await page.getByLabel(/Cuánto puede pagar|Monthly capacity/).fill(capacity);
}

async function signAgreement(page: Page) {
  const pad = page.getByRole('img', { name: 'Espacio para firmar' });

  await page.getByRole('radio', { name: 'Aceptó', exact: true }).click();
  await page.getByRole('button', { name: 'Continuar al convenio' }).click();
  await page.getByRole('button', { name: 'Firmar en pantalla' }).click();
  await pad.dragTo(pad, { sourcePosition: { x: 40, y: 120 }, targetPosition: { x: 300, y: 40 } });
  await page.getByRole('button', { name: 'Listo' }).click();
  await page.getByRole('button', { name: 'Guardar convenio firmado' }).click();
  await expect(page.getByRole('button', { name: 'Compartir PDF' })).toBeVisible();
}

function queryOffers(credit: PortfolioCredit) {
  return queryDatabase(
    `select offers.*, first_payment_date::text, outcome
     from offers join procedures on procedures.id = procedure_id where credit_id = $1`,
    [credit.id],
  );
}

test('acceptance check 7: a 6-month plan of $1,000.00 is listed', async ({ app, page, team }) => {
  await page.getByRole('radio', { name: 'English' }).click();
  await openVisit(app, team.collector, buildCredit({ pastDueCents: 600_000 }));

  await startOffer(page, '$1,000.00');

  await expect(
    page.getByRole('radio', { name: 'Payment plan $1,000.00 a month, for 6 months' }),
  ).toBeVisible();
});

test('acceptance check 8: with no eligible product, no solution is recorded', async ({
  app,
  page,
  team,
}) => {
  const credit = buildCredit();
  await page.getByRole('radio', { name: 'English' }).click();
  await openVisit(app, team.collector, credit);

  await startOffer(page, '$100.00');
  await expect(page.getByRole('heading', { name: 'No eligible product' })).toBeVisible();
  await page.getByRole('button', { name: 'Record no solution' }).click();

  await expect
    .poll(() => queryOffers(credit))
    .toMatchObject([
      {
        outcome: 'contact',
        response: 'no_solution',
        monthly_capacity_cents: '10000',
        product_id: null,
      },
    ]);
});

test('an agreement signed offline reaches PostgreSQL on reconnect', async ({ app, page, team }) => {
  const credit = buildCredit({ pastDueCents: 600_000 });
  await openVisit(app, team.collector, credit);
  await app.setDevice({ isOnline: false });

  await startOffer(page, '1000');
  await signAgreement(page);
  await app.setDevice({ isOnline: true });

  await expect
    .poll(() => queryOffers(credit))
    .toMatchObject([
      {
        response: 'accepted',
        term_months: 6,
        payment_cents: '100000',
        first_payment_date: addDays(team.today, 7),
        signature: [
          [
            { x: 115, y: 338 },
            { x: 841, y: 115 },
          ],
        ],
      },
    ]);
});

test('History opens the signed agreement and shares its PDF', async ({ app, page, team }) => {
  await openVisit(app, team.collector, buildCredit());
  await startOffer(page, '1000');
  await signAgreement(page);

  await page.getByRole('button', { name: 'Volver' }).click();
  await page.getByRole('tab', { name: 'Historial' }).click();
  await page.getByRole('button', { name: 'Ver convenio' }).click();
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Compartir PDF' }).click();

  await expect((await popup).getByRole('img', { name: 'Firma del acreditado' })).toBeVisible();
});

test('the server accepts a full discount of the largest balance', async ({ app, page, team }) => {
  const clientName = `Cliente ${team.collector.id}`;
  const credit = buildCredit({ clientName, balanceCents: MAX_AMOUNT_CENTS });
  await insertRecord(
    'solution_products',
    buildProduct({ clientName, kind: 'settlement_discount', maxDiscountPct: 100 }),
  );
  await openVisit(app, team.collector, credit);

  await startOffer(page, '0.01');
  await signAgreement(page);

  await expect
    .poll(() => queryOffers(credit))
    .toMatchObject([{ settlement_cents: '0', balance_cents: '99999999999' }]);
});
