import { and, inArray, isNull, type SQLWrapper } from 'drizzle-orm';

import type { Guarantee } from '@/lib/api/generated';
import type { LocationFix } from '@/lib/device/services';
import { applyCapture } from '@/lib/domain/pin-point';

import type { Database, SqlExecutor } from './database';
import { enqueueUpload } from './queue';
import { guarantees, locations } from './schema';
import { getVisit } from './visits';

export interface NewLocation {
  /** Saving the same id again does nothing. */
  id: string;
  visitId: string;
  /** Null for the borrower's location. */
  guaranteeId: string | null;
  fix: LocationFix;
}

type CreditIds = string[] | SQLWrapper;

export function saveLocation(database: Database, location: NewLocation): Promise<void> {
  const { id, visitId, guaranteeId } = location;
  const { lat, lng, accuracyM } = location.fix;
  const capture = { id, guaranteeId, lat, lng, accuracyM, capturedAt: new Date().toISOString() };

  return database.write(async (db, markChanged) => {
    const { credit } = await getVisit(db, visitId);

    await db
      .insert(locations)
      .values({ ...capture, creditId: credit.id })
      .onConflictDoNothing();
    await enqueueUpload(db, visitId, { kind: 'location', request: { ...capture, visitId } });

    markChanged('routes', 'credits', 'queue');
  });
}

/** Maps a credit id to the newest capture of its borrower on this phone. */
export async function getBorrowerCaptures(db: SqlExecutor, creditIds: CreditIds) {
  const captures = await db
    .select()
    .from(locations)
    .where(and(inArray(locations.creditId, creditIds), isNull(locations.guaranteeId)))
    .orderBy(locations.capturedAt);

  return new Map(captures.map((capture) => [capture.creditId, capture]));
}

/** Lists the guarantees of the credits, each with its newest captured location. */
export async function listGuarantees(db: SqlExecutor, creditIds: CreditIds): Promise<Guarantee[]> {
  const captures = await db
    .select()
    .from(locations)
    .where(inArray(locations.creditId, creditIds))
    .orderBy(locations.capturedAt);
  const captureByGuarantee = new Map(captures.map((capture) => [capture.guaranteeId, capture]));

  const rows = await db
    .select()
    .from(guarantees)
    .where(inArray(guarantees.creditId, creditIds))
    .orderBy(guarantees.creditId, guarantees.description);

  return rows.map((guarantee) => applyCapture(guarantee, captureByGuarantee.get(guarantee.id)));
}
