import { queryDatabase } from '@/e2e/support/database';
import { postProcedure } from '@/e2e/support/procedures';
import { assignRoute } from '@/e2e/support/routes';
import { addDays } from '@/lib/domain/dates';

import { OFF_SITE_POINT, type Scenario } from './scenario';

/** Gives the scenario's credit an off-site refusal, then a promise that is due today. */
export async function postHistory({ colleague, credit, today, amountCents }: Scenario) {
  await assignRoute(colleague, [credit], addDays(today, -39));
  await postProcedure(colleague, credit, {
    daysAgo: 39,
    outcome: 'refused',
    notes: 'No reconoce los gastos de cobranza.',
    photoTags: ['facade', 'surroundings'],
    ...OFF_SITE_POINT,
  });

  await assignRoute(colleague, [credit], addDays(today, -17));
  await postProcedure(colleague, credit, {
    daysAgo: 17,
    outcome: 'promise',
    notes: 'Pagará al recibir su quincena.',
    promiseCents: amountCents,
    promiseDate: today,
  });
}

/** Completes the last four visits of the route, one of them as not located. */
export async function postFinishedVisits({ collector, otherCredits }: Scenario) {
  await queryDatabase('update routes set downloaded_at = now() where collector_id = $1', [
    collector.id,
  ]);

  for (const [index, credit] of otherCredits.slice(-4).entries()) {
    await postProcedure(collector, credit, {
      outcome: index === 0 ? 'wrong_address' : 'absent',
      notes: 'Nadie abrió. Los vecinos no lo conocen.',
    });
  }
}

/** Records an off-site promise for the scenario's credit, today. */
export async function postFlaggedPromise({ collector, credit, today, amountCents }: Scenario) {
  await postProcedure(collector, credit, {
    outcome: 'promise',
    contactPerson: credit.borrowerName,
    notes: 'Me atendió en su negocio, a unas cuadras de su casa.',
    promiseCents: amountCents,
    promiseDate: addDays(today, 7),
    photoTags: ['facade', 'surroundings'],
    ...OFF_SITE_POINT,
  });
}
