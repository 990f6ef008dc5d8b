import { Inject, Injectable } from '@nestjs/common';
import { and, eq, isNull, lte, or } from 'drizzle-orm';
import { convertToUtc } from '../common/time.js';
import { type Database, runTransaction, type Transaction } from '../database/database.js';
import { DATABASE } from '../database/database.module.js';
import { borrowers, capturedLocations, guarantees } from '../database/schema/index.js';
import { ApiException } from '../errors/api-exception.js';
import { VisitsService } from '../visits/visits.service.js';
import type { LocationReceipt, LocationRequest } from './locations.schemas.js';

type CapturedLocation = typeof capturedLocations.$inferSelect;

@Injectable()
export class LocationsService {
  constructor(
    @Inject(DATABASE) private readonly db: Database,
    private readonly visits: VisitsService,
  ) {}

  async createLocation(collectorId: string, request: LocationRequest): Promise<LocationReceipt> {
    const visit = await this.visits.getOwnVisit(collectorId, request.visitId);
    if (request.guaranteeId !== null) {
      await this.assertGuaranteeOfCredit(request.guaranteeId, visit.creditId);
    }

    await runTransaction(this.db, async (transaction) => {
      const [location] = await transaction
        .insert(capturedLocations)
        .values({ ...request, collectorId, capturedAt: convertToUtc(request.capturedAt) })
        .onConflictDoNothing()
        .returning();

      if (location === undefined) {
        await assertOwnLocation(transaction, collectorId, request.id);
      } else {
        await applyIfNewest(transaction, location, visit.borrowerId);
      }
    });

    return { id: request.id };
  }

  private async assertGuaranteeOfCredit(guaranteeId: string, creditId: string): Promise<void> {
    const matchCount = await this.db.$count(
      guarantees,
      and(eq(guarantees.id, guaranteeId), eq(guarantees.creditId, creditId)),
    );

    if (matchCount === 0) {
      throw new ApiException('guarantee_not_found');
    }
  }
}

async function assertOwnLocation(
  transaction: Transaction,
  collectorId: string,
  locationId: string,
): Promise<void> {
  const matchCount = await transaction.$count(
    capturedLocations,
    and(eq(capturedLocations.id, locationId), eq(capturedLocations.collectorId, collectorId)),
  );

  if (matchCount === 0) {
    throw new ApiException('id_conflict');
  }
}

async function applyIfNewest(
  transaction: Transaction,
  location: CapturedLocation,
  borrowerId: string,
): Promise<void> {
  const table = location.guaranteeId === null ? borrowers : guarantees;

  // A time in the future, from a phone with a wrong clock, would outrank every later capture.
  const capturedAt =
    location.capturedAt < location.serverAt ? location.capturedAt : location.serverAt;

  await transaction
    .update(table)
    .set({
      capturedLat: location.lat,
      capturedLng: location.lng,
      capturedAccuracyM: location.accuracyM,
      capturedAt,
    })
    .where(
      and(
        eq(table.id, location.guaranteeId ?? borrowerId),
        or(isNull(table.capturedAt), lte(table.capturedAt, capturedAt)),
      ),
    );
}
