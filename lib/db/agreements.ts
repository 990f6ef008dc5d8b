import { eq } from 'drizzle-orm';
import { z } from 'zod';

import type { Credit } from '@/lib/api/generated';
import { zOffer, zProductKind } from '@/lib/api/generated/zod.gen';
import { canSchedulePayments } from '@/lib/domain/payment-schedule';

import type { Database } from './database';
import { borrowers, credits, procedures } from './schema';

// The API lets another client omit these fields, without which there is no document to show.
const acceptedOfferSchema = zOffer.extend({
  response: z.literal('accepted'),
  productId: z.string(),
  productName: z.string(),
  appliedKind: zProductKind,
  termMonths: z.int(),
  paymentCents: z.int(),
  totalCents: z.int(),
  balanceCents: z.int(),
  balanceAsOfDate: z.string(),
});

export interface Agreement {
  /** The collector's calendar date when the offer was accepted. */
  date: string;
  collectorName: string;
  borrowerName: string;
  notes: string;
  credit: Pick<Credit, 'id' | 'clientName' | 'productName'>;
  offer: z.infer<typeof acceptedOfferSchema>;
}

/** Resolves to null when the procedure is not on this phone or has no valid accepted offer. */
export async function getAgreement(
  database: Database,
  procedureId: string,
): Promise<Agreement | null> {
  const [row] = await database.read((db) =>
    db
      .select({
        date: procedures.localDate,
        collectorName: procedures.collectorName,
        borrowerName: borrowers.fullName,
        notes: procedures.notes,
        credit: credits,
        offer: procedures.offer,
      })
      .from(procedures)
      .innerJoin(credits, eq(credits.id, procedures.creditId))
      .innerJoin(borrowers, eq(borrowers.id, credits.borrowerId))
      .where(eq(procedures.id, procedureId)),
  );
  const { data: offer } = acceptedOfferSchema.safeParse(row?.offer);

  return row && offer && canSchedulePayments(offer) ? { ...row, offer } : null;
}
