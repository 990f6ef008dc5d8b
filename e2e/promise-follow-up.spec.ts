import type { PortfolioCredit } from '@/dev/backend/portfolio';
import { addDays } from '@/lib/domain/dates';

import { buildCredit } from './support/factories';
import { expect, test } from './support/fixtures';
import { postProcedure } from './support/procedures';
import { assignRoute } from './support/routes';
import type { TestTeam } from './support/users';

/** Five days ago a colleague recorded a promise of $2,000.00, which was due two days ago. */
async function assignCreditWithPastPromise(team: TestTeam, credit: PortfolioCredit): Promise<void> {
  await assignRoute(team.colleague, [credit], addDays(team.today, -5));
  await postProcedure(team.colleague, credit, {
    daysAgo: 5,
    outcome: 'promise',
    promiseCents: 200_000,
    promiseDate: addDays(team.today, -2),
  });
  await assignRoute(team.collector, [credit]);
}

test('shows a partly kept promise on the card, in Credit Detail and in History', async ({
  app,
  page,
  team,
}) => {
  const credit = buildCredit({
    lastPaymentOn: addDays(team.today, -3),
    lastPaymentCents: 50_000,
    balanceAsOfDate: team.today,
  });
  await assignCreditWithPastPromise(team, credit);
  await app.signIn(team.collector);

  await app.downloadRoute();

  await page.getByRole('button', { name: 'Cumplió en parte' }).click();
  await expect(page.getByText('Pagó $500.00 de los $2,000.00 que prometió')).toBeVisible();
  await page.getByRole('tab', { name: 'Historial' }).click();
  await expect(page.getByText('Cumplió en parte').filter({ visible: true })).toHaveCount(1);
});

test('does not call a promise broken while the balance is older than its date', async ({
  app,
  page,
  team,
}) => {
  const credit = buildCredit({ balanceAsOfDate: addDays(team.today, -3) });
  await assignCreditWithPastPromise(team, credit);
  await app.signIn(team.collector);

  await app.downloadRoute();

  await expect(page.getByRole('button', { name: credit.borrowerName })).toContainText(
    'Promesa por confirmar',
  );
});
