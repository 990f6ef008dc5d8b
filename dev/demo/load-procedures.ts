import type { ApiClient } from '@/lib/api/client';
import type { Procedure } from '@/lib/api/generated';

import type { DemoCollector } from './accounts';
import { drawPhoto } from './photos';
import type { DemoProcedure } from './procedures';
import { openApiSession } from '../backend/api-session';
import { queryRows } from '../backend/postgres';
import type { BackendAddresses } from '../backend/server';

// The API does not show a collector the routes that closed more than a week ago.
const SELECT_VISITS_SQL = `
  select visits.id, routes.date::text, visits.credit_id as "creditId"
  from visits
  join routes on routes.id = visits.route_id
  join users on users.id = routes.collector_id
  where users.email = $1
`;

// The server stamps its own clock on a receipt, a review and a download.
const BACKDATE_SQL = `
  with backdated as (
    update procedures
    set server_at = least(server_at, created_at + interval '40 seconds'),
      reviewed_at = case
        when reviewed_at is not null then least(reviewed_at, created_at + interval '2 hours')
      end
    where id = any($1)
    returning visit_id, created_at
  )
  update routes
  set downloaded_at = greatest(first_at - interval '20 minutes', closes_at - interval '24 hours')
  from (
    select route_id, min(created_at) as first_at
    from backdated join visits on visits.id = visit_id
    group by route_id
  ) worked_routes
  where routes.id = route_id
`;

async function sendProcedure(
  api: ApiClient,
  { request, photos }: DemoProcedure,
  visitId: string,
): Promise<Procedure> {
  const { id, createdAt, creditId, lat, lng } = request;
  const procedure = await api.createProcedure({ ...request, visitId });

  for (const photo of photos) {
    const file = await drawPhoto(photo.tag, Number(creditId.slice(-2)));
    const metadata = { ...photo, procedureId: id, takenAt: createdAt, lat, lng };

    await api.uploadPhoto(metadata, (form, fieldName) => form.append(fieldName, file));
  }

  return procedure;
}

async function loadCollectorProcedures(
  { apiUrl, databaseUrl }: BackendAddresses,
  collector: DemoCollector,
  procedures: DemoProcedure[],
): Promise<void> {
  const collectorApi = await openApiSession(apiUrl, collector);
  const supervisorApi = await openApiSession(apiUrl, collector.supervisor);
  const visits = await queryRows<{ id: string; date: string; creditId: string }>(
    databaseUrl,
    SELECT_VISITS_SQL,
    [collector.email],
  );

  for (const procedure of procedures.filter((candidate) => candidate.collector === collector)) {
    const { date, request, isReviewPending } = procedure;
    const visit = visits.find((row) => row.date === date && row.creditId === request.creditId);

    if (visit === undefined) {
      throw new Error(`${collector.email} has no visit of credit ${request.creditId} on ${date}`);
    }

    const { reviewFlags } = await sendProcedure(collectorApi, procedure, visit.id);

    if (reviewFlags.length > 0 && !isReviewPending) {
      await supervisorApi.reviewProcedure(request.id);
    }
  }
}

/** Sends `procedures` to the API as their collectors' phones would. */
export async function loadProcedures(
  backend: BackendAddresses,
  procedures: DemoProcedure[],
): Promise<void> {
  const collectors = [...new Set(procedures.map((procedure) => procedure.collector))];
  await Promise.all(
    collectors.map((collector) => loadCollectorProcedures(backend, collector, procedures)),
  );

  await queryRows(backend.databaseUrl, BACKDATE_SQL, [procedures.map(({ request }) => request.id)]);
}
