import { desc, eq } from 'drizzle-orm';

import type { FlaggedProcedurePage, Procedure } from '@/lib/api/generated';
import { zFlaggedProcedurePage } from '@/lib/api/generated/zod.gen';
import { addDays, getStartOfDate } from '@/lib/domain/dates';

import { findCachedResponse, upsertCachedResponse, type Cached } from './cached-responses';
import type { Database, SqlExecutor } from './database';
import { upsertRows } from './rows';
import { procedures, reviewItems, type ReviewStatus } from './schema';

const paginationSchema = zFlaggedProcedurePage.omit({ items: true });

/** The pages that were loaded so far, as one. */
export type ReviewList = Cached<FlaggedProcedurePage>;

interface ReviewPageUpdate {
  status: ReviewStatus;
  page: FlaggedProcedurePage;
  mode: 'replace' | 'append';
  timeZone: string;
}

function getPaginationEntry(status: ReviewStatus) {
  return { key: `reviews/${status}`, schema: paginationSchema };
}

/** Resolves to null when the list was never loaded. */
export function getReviewList(
  database: Database,
  status: ReviewStatus,
): Promise<ReviewList | null> {
  return database.read(async (db) => {
    const pagination = await findCachedResponse(db, getPaginationEntry(status));
    const rows = await db
      .select({ body: reviewItems.body })
      .from(reviewItems)
      .where(eq(reviewItems.status, status))
      .orderBy(desc(reviewItems.createdAt), desc(reviewItems.id));

    return pagination && { ...pagination, items: rows.map(({ body }) => body) };
  });
}

export function storeReviewPage(
  database: Database,
  { status, page: { items, ...pagination }, mode, timeZone }: ReviewPageUpdate,
): Promise<void> {
  const rows = items.map((body) => ({
    id: body.procedure.id,
    status,
    createdAt: body.procedure.createdAt,
    routeEndsAt: getStartOfDate(addDays(body.routeDate, 1), timeZone),
    body,
  }));

  return database.write(async (db, markChanged) => {
    if (mode === 'replace') {
      await db.delete(reviewItems).where(eq(reviewItems.status, status));
    }

    await upsertRows(db, reviewItems, rows);
    await upsertCachedResponse(db, getPaginationEntry(status), pagination);
    markChanged('cachedResponses', 'credits');
  });
}

export async function findReviewItem(db: SqlExecutor, procedureId: string) {
  const [item] = await db.select().from(reviewItems).where(eq(reviewItems.id, procedureId));

  return item;
}

async function adjustTotalCount(db: SqlExecutor, status: ReviewStatus, delta: number) {
  const entry = getPaginationEntry(status);
  const pagination = await findCachedResponse(db, entry);

  if (pagination) {
    const { nextCursor, totalCount, fetchedAt } = pagination;

    await upsertCachedResponse(
      db,
      entry,
      { nextCursor, totalCount: totalCount + delta },
      fetchedAt,
    );
  }
}

/** Applies the server's review of `procedure` to the credit's history and to both review lists. */
export function storeReview(database: Database, procedure: Procedure): Promise<void> {
  const { id, reviewedAt, reviewedByName } = procedure;

  return database.write(async (db, markChanged) => {
    const item = await findReviewItem(db, id);

    if (item?.status === 'pending') {
      const body = { ...item.body, procedure };

      await db.update(reviewItems).set({ status: 'reviewed', body }).where(eq(reviewItems.id, id));
      await adjustTotalCount(db, 'pending', -1);
      await adjustTotalCount(db, 'reviewed', 1);
    }

    await db.update(procedures).set({ reviewedAt, reviewedByName }).where(eq(procedures.id, id));
    markChanged('cachedResponses', 'credits');
  });
}
