import type { PortfolioCredit } from '@/dev/backend/portfolio';
import { buildPortfolioRecords } from '@/dev/backend/portfolio-records';
import { getLocalDate } from '@/lib/domain/dates';

import { insertRecord, queryDatabase } from './database';
import type { TestUser } from './users';

async function insertCreditIfAbsent(portfolioCredit: PortfolioCredit): Promise<void> {
  const storedCredits = await queryDatabase('select from credits where id = $1', [
    portfolioCredit.id,
  ]);

  if (storedCredits.length > 0) {
    return;
  }

  const { borrower, credit, statementLines, guarantees } = buildPortfolioRecords(portfolioCredit);
  await insertRecord('borrowers', borrower);
  await insertRecord('credits', credit);
  await Promise.all([
    ...statementLines.map((line, index) =>
      insertRecord('statement_lines', { ...line, lineNumber: index }),
    ),
    ...guarantees.map((guarantee) => insertRecord('guarantees', guarantee)),
  ]);
}

/** Gives `collector` a route that visits `credits` in order. SQL is far faster than an import. */
export async function assignRoute(
  collector: TestUser,
  credits: PortfolioCredit[],
  date = getLocalDate(Date.now(), collector.timeZone),
): Promise<void> {
  await Promise.all(credits.map(insertCreditIfAbsent));

  await queryDatabase(
    `with route as (
       insert into routes (collector_id, date, closes_at)
       values ($1, $2, timezone($3, ($2::date + 1)::timestamp))
       returning id, date
     )
     insert into visits (route_id, route_date, credit_id, "order")
     select route.id, route.date, credit.id, credit.index
     from route, unnest($4::text[]) with ordinality as credit (id, index)`,
    [collector.id, date, collector.timeZone, credits.map((credit) => credit.id)],
  );
}

export async function getVisitId(credit: PortfolioCredit, date: string): Promise<string> {
  const [visit] = await queryDatabase<{ id: string }>(
    `select id from visits where credit_id = $1 and route_date = $2 and status <> 'reassigned'`,
    [credit.id, date],
  );

  if (visit === undefined) {
    throw new Error(`Credit ${credit.id} is on no route of ${date}`);
  }

  return visit.id;
}
