import { sql } from 'drizzle-orm';
import type { Transaction } from '../../database/database.js';
import { buildClosingTime } from '../../routes/closing-time.js';
import { LOCK_ROUTES } from '../../routes/lock-routes.js';
import { DATE } from '../cells/date-cells.js';
import { createIntegerType } from '../cells/number-cells.js';
import { EMAIL } from '../cells/text-cells.js';
import type { ImportDefinition, RowCheck } from '../import-definition.js';
import { executeCounting } from '../merge.js';
import { rejectDuplicates, rejectRows, rejectUnknownCredits } from '../row-checks.js';
import { CREDIT_NUMBER_COLUMN, OPTIONAL } from './shared-columns.js';

const MAX_VISIT_ORDER = 1_000_000;

/**
 * The stored routes that the file names, and the file's rows by route. A route is replaceable
 * until it is downloaded or has a visit that was worked or reassigned, in either direction.
 */
const WITH_FILE_ROUTES = sql`
  with file_routes as materialized (
    select routes.id, routes.date, routes.closes_at, users.email as collector_email,
      routes.downloaded_at is null and not exists (
        select from visits
        left join reassignments on reassignments.new_visit_id = visits.id
        left join captured_locations on captured_locations.visit_id = visits.id
        where visits.route_id = routes.id and (
          visits.status <> 'pending'
          or reassignments.new_visit_id is not null
          or captured_locations.id is not null
        )
      ) as is_replaceable
    from routes
    join users on users.id = routes.collector_id
    where (routes.date, users.email) in (select date, collector_email from staged_rows)
  ), file_visits as (
    select file_routes.id as route_id, date, credit_id, is_replaceable,
      row_number() over (partition by file_routes.id order by "order", row_number) as position
    from staged_rows
    join file_routes using (date, collector_email)
  )
`;

// A row that is already stored passes the checks, so that a file can be imported again after one
// of its visits was reassigned or one of its collectors was disabled.
const IS_NEW_VISIT = sql`not exists (
  select from visits
  join routes on routes.id = visits.route_id
  join users on users.id = routes.collector_id
  where (visits.route_date, visits.credit_id, users.email)
    = (staged_rows.date, staged_rows.credit_id, staged_rows.collector_email)
)`;

const CHECKS: RowCheck[] = [
  rejectUnknownCredits(),
  rejectDuplicates('credit_id', 'date'),
  rejectRows(
    'collector_email',
    sql`collector_email is not null
      and not exists (select from users where email = collector_email and role = 'collector')`,
    'is not a known collector',
  ),
  rejectRows(
    'collector_email',
    sql`collector_email in (select email from users where not active) and ${IS_NEW_VISIT}`,
    'is disabled',
  ),
  {
    field: 'credit_id',
    query: sql`
      ${WITH_FILE_ROUTES}
      select row_number, 'is already on the route of ' || users.email || ' for that date'
      from staged_rows
      join visits on (visits.route_date, visits.credit_id) = (date, staged_rows.credit_id)
      join routes on routes.id = visits.route_id
      join users on users.id = routes.collector_id
      where visits.status <> 'reassigned'
        and users.email <> collector_email
        and routes.id not in (select id from file_routes where is_replaceable)
        and ${IS_NEW_VISIT}
    `,
  },
];

const INSERT_ROUTES = sql`
  insert into routes (collector_id, date, closes_at)
  select users.id, date, ${buildClosingTime(sql`date`, sql`users.time_zone`)}
  from (select distinct date, collector_email from staged_rows) route_keys
  join users on users.email = collector_email
  on conflict (collector_id, date) do nothing
`;

const DELETE_OMITTED_VISITS = sql`
  ${WITH_FILE_ROUTES}
  delete from visits using file_routes
  where visits.route_id = file_routes.id and is_replaceable
    and not exists (
      select from staged_rows
      where (date, collector_email, credit_id)
        = (file_routes.date, file_routes.collector_email, visits.credit_id)
    )
`;

const REORDER_VISITS = sql`
  ${WITH_FILE_ROUTES}
  update visits set "order" = position, updated_at = now()
  from file_visits
  where (visits.route_id, visits.credit_id) = (file_visits.route_id, file_visits.credit_id)
    and is_replaceable and visits."order" <> position
`;

const INSERT_VISITS = sql`
  ${WITH_FILE_ROUTES}
  insert into visits (route_id, route_date, credit_id, "order")
  select route_id, date, credit_id,
    case when is_replaceable then position else
      (select coalesce(max("order"), 0) from visits where visits.route_id = file_visits.route_id)
        + row_number() over (partition by route_id order by position)
    end
  from file_visits
  where not exists (
    select from visits
    where (visits.route_id, visits.credit_id) = (file_visits.route_id, file_visits.credit_id)
  )
`;

async function buildNotices(transaction: Transaction): Promise<string[]> {
  const { rows } = await transaction.execute<{ is_replaceable: boolean; is_closed: boolean }>(
    sql`${WITH_FILE_ROUTES} select is_replaceable, closes_at <= now() as is_closed from file_routes`,
  );
  const appendOnlyCount = rows.filter((route) => !route.is_replaceable).length;
  const closedCount = rows.filter((route) => route.is_closed).length;

  const notices = [];
  if (appendOnlyCount > 0) {
    notices.push(`Routes that only gain visits (downloaded or reassigned): ${appendOnlyCount}.`);
  }

  if (closedCount > 0) {
    notices.push(`Routes that are already closed, and so read-only: ${closedCount}.`);
  }

  return notices;
}

async function applyRows(transaction: Transaction) {
  await transaction.execute(INSERT_ROUTES);

  const removedCount = await executeCounting(transaction, DELETE_OMITTED_VISITS);
  const updatedCount = await executeCounting(transaction, REORDER_VISITS);
  const createdCount = await executeCounting(transaction, INSERT_VISITS);

  return { createdCount, updatedCount, removedCount, notices: await buildNotices(transaction) };
}

export const routesImport: ImportDefinition = {
  recordName: 'visits',
  columns: [
    { field: 'date', header: 'fecha', type: DATE },
    { field: 'collector_email', header: 'correo_gestor', aliases: ['email'], type: EMAIL },
    CREDIT_NUMBER_COLUMN,
    { field: 'order', header: 'orden', type: createIntegerType(0, MAX_VISIT_ORDER), ...OPTIONAL },
  ],
  lockStatement: LOCK_ROUTES,
  checks: CHECKS,
  applyRows,
};
