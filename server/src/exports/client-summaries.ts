import { sql } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import {
  buildClientCondition,
  buildProcedureCondition,
  type ExportFilter,
} from './export-filter.js';

export type ClientSummary = {
  clientName: string;
  assignedCount: number;
  visitedCount: number;
  contactedCount: number;
  promisedCents: number;
  acceptedOfferCount: number;
};

/**
 * Visits count by their route's date, without the reassigned ones. Promises and offers come from
 * the exported procedures, once per visit, since a later promise corrects an earlier one.
 */
export async function selectClientSummaries(
  transaction: Transaction,
  filter: ExportFilter,
): Promise<ClientSummary[]> {
  const { rows } = await transaction.execute<ClientSummary>(sql`
    with visit_totals as (
      select client_name,
        count(*) as assigned_count,
        count(*) filter (where status <> 'pending') as visited_count,
        count(*) filter (where exists (
          select from procedures
          where visit_id = visits.id
            and outcome in ('contact', 'promise', 'refused', 'paid_claimed')
        )) as contacted_count
      from visits
      join credits on credits.id = visits.credit_id
      where route_date between ${filter.fromDate} and ${filter.toDate}
        and status <> 'reassigned' and ${buildClientCondition(filter)}
      group by client_name
    ), visit_results as (
      select client_name,
        (array_agg(promise_cents order by created_at desc) filter (where outcome = 'promise'))[1]
          as promise_cents,
        bool_or(offers.response = 'accepted') as has_accepted_offer
      from procedures
      join credits on credits.id = procedures.credit_id
      left join offers on offers.procedure_id = procedures.id
      where ${buildProcedureCondition(filter)}
      group by client_name, visit_id
    ), result_totals as (
      select client_name,
        sum(promise_cents) as promised_cents,
        count(*) filter (where has_accepted_offer) as accepted_offer_count
      from visit_results
      group by client_name
    )
    select client_name as "clientName",
      coalesce(assigned_count, 0)::integer as "assignedCount",
      coalesce(visited_count, 0)::integer as "visitedCount",
      coalesce(contacted_count, 0)::integer as "contactedCount",
      coalesce(promised_cents, 0)::double precision as "promisedCents",
      coalesce(accepted_offer_count, 0)::integer as "acceptedOfferCount"
    from visit_totals
    full join result_totals using (client_name)
    order by client_name
  `);

  return rows;
}
