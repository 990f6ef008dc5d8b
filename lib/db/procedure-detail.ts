import { eq } from 'drizzle-orm';

import type { Borrower, Procedure } from '@/lib/api/generated';

import type { Database, SqlExecutor } from './database';
import { getProcedure, type StoredProcedure } from './procedures';
import { findReviewItem } from './reviews';
import type { RouteKey } from './routes';
import { borrowers, credits } from './schema';
import { findVisit } from './visits';

export interface ProcedureDetail {
  procedure: StoredProcedure;
  borrower: Borrower;
  /** Null for a credit's earlier history, whose route this phone does not know. */
  routeKey: RouteKey | null;
  isVisitStored: boolean;
}

function convertToStoredProcedure(procedure: Procedure): StoredProcedure {
  return {
    ...procedure,
    syncState: 'synced',
    photos: procedure.photos.map((photo) => ({
      ...photo,
      creditId: procedure.creditId,
      fileName: null,
      sizeBytes: null,
      syncState: 'synced',
      canDelete: false,
    })),
  };
}

async function findInReviewList(db: SqlExecutor, procedureId: string) {
  const item = await findReviewItem(db, procedureId);

  return (
    item && {
      procedure: convertToStoredProcedure(item.body.procedure),
      borrower: item.body.borrower,
      routeKey: { collectorId: item.body.procedure.collectorId, date: item.body.routeDate },
    }
  );
}

async function addBorrower(db: SqlExecutor, procedure: StoredProcedure) {
  const [row] = await db
    .select({ borrower: borrowers })
    .from(credits)
    .innerJoin(borrowers, eq(borrowers.id, credits.borrowerId))
    .where(eq(credits.id, procedure.creditId));

  return row && { procedure, borrower: row.borrower };
}

/** Looks in the credits' history, then in the review lists. Resolves to null if it is in neither. */
export async function getProcedureDetail(
  database: Database,
  procedureId: string,
): Promise<ProcedureDetail | null> {
  const historyProcedure = await getProcedure(database, procedureId);

  return database.read(async (db) => {
    const reviewListMatch = await findInReviewList(db, procedureId);
    const match = historyProcedure ? await addBorrower(db, historyProcedure) : reviewListMatch;

    if (!match) {
      return null;
    }

    const storedVisit = await findVisit(db, match.procedure.visitId);

    return {
      ...match,
      routeKey: storedVisit?.route ?? reviewListMatch?.routeKey ?? null,
      isVisitStored: storedVisit !== undefined,
    };
  });
}
