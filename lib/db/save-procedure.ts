import { eq } from 'drizzle-orm';

import type { Company, Offer, User } from '@/lib/api/generated';
import type { LocationFix } from '@/lib/device/services';
import { formatInstantWithOffset, getLocalDate, getLocalTime } from '@/lib/domain/dates';
import { getRegisteredPoint } from '@/lib/domain/pin-point';
import type { ProcedureFields } from '@/lib/domain/procedure-form';
import { computeReview } from '@/lib/domain/review-flags';

import type { Database } from './database';
import { enqueuePhotos } from './photos';
import { enqueueUpload } from './queue';
import { drafts, procedures } from './schema';
import { getVisit } from './visits';

export interface NewProcedure {
  /** The id of the draft, if there is one. Saving the same id again does nothing. */
  id: string;
  visitId: string;
  /** The instant at which `fields` was validated: the server counts the promise window from it. */
  createdAtMs: number;
  fields: ProcedureFields;
  fix: LocationFix | null;
  offer?: Omit<Offer, 'procedureId'>;
}

/** In one transaction, stores the procedure, queues it with its draft's photos and ends the draft. */
export function saveProcedure(
  { database, user, company }: { database: Database; user: User; company: Company },
  { id, visitId, createdAtMs, fields, fix, offer }: NewProcedure,
): Promise<void> {
  return database.write(async (db, markChanged) => {
    const { credit, borrower } = await getVisit(db, visitId);
    const content = {
      ...fields,
      id,
      visitId,
      creditId: credit.id,
      lat: fix?.lat,
      lng: fix?.lng,
      accuracyM: fix?.accuracyM,
    };
    const review = computeReview({
      fix,
      registeredPoint: getRegisteredPoint(borrower),
      promiseCents: fields.promiseCents,
      balanceCents: credit.balanceCents,
      localTime: getLocalTime(createdAtMs, user.timeZone),
      contactHours: company.contactHours,
    });

    await db
      .insert(procedures)
      .values({
        ...content,
        ...review,
        collectorId: user.id,
        collectorName: user.fullName,
        createdAt: new Date(createdAtMs).toISOString(),
        localDate: getLocalDate(createdAtMs, user.timeZone),
        offer: offer && { ...offer, procedureId: id },
      })
      .onConflictDoNothing();

    const createdAt = formatInstantWithOffset(createdAtMs, user.timeZone);
    const request = { ...content, createdAt, isMockLocation: fix?.isMocked, offer };

    await enqueueUpload(db, visitId, { kind: 'procedure', request });
    await enqueuePhotos(db, { id, visitId });
    await db.delete(drafts).where(eq(drafts.id, id));

    markChanged('credits', 'drafts', 'queue', 'routes');
  });
}
