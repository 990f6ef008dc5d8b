import { Inject, Injectable } from '@nestjs/common';
import { and, eq, isNull, lte, ne, or, sql } from 'drizzle-orm';
import { type Database, runTransaction, type Transaction } from '../database/database.js';
import { DATABASE } from '../database/database.module.js';
import { NOW } from '../database/schema/columns.js';
import { offers, procedures, visits } from '../database/schema/index.js';
import { ApiException } from '../errors/api-exception.js';
import type { Offer } from './offers.schemas.js';
import { getVisitStatus } from './procedure-rules.js';
import type { Procedure } from './procedures.schemas.js';

export type NewProcedure = Omit<Procedure, 'serverAt'>;

@Injectable()
export class ProcedureWriterService {
  private readonly insertStatement;

  constructor(@Inject(DATABASE) private readonly db: Database) {
    this.insertStatement = prepareInsertStatement(db);
  }

  /**
   * Stores the procedure and its offer and updates its visit, atomically.
   * Returns serverAt, or undefined when the id is already stored and nothing was written.
   */
  async insertProcedure(
    procedure: NewProcedure,
    utcOffsetMinutes: number,
  ): Promise<string | undefined> {
    const { offer } = procedure;
    const values = {
      ...procedure,
      utcOffsetMinutes,
      visitStatus: getVisitStatus(procedure.outcome),
    };

    if (offer === null) {
      const [inserted] = await this.insertStatement.execute(values);
      return inserted?.serverAt;
    }

    return runTransaction(this.db, async (transaction) => {
      const [inserted] = await prepareInsertStatement(transaction).execute(values);
      if (inserted !== undefined) {
        await insertOffer(transaction, offer);
      }

      return inserted?.serverAt;
    });
  }
}

/** One statement inserts the procedure and, if it is the newest of its visit, sets the status. */
function prepareInsertStatement(db: Database | Transaction) {
  const inserted = db.$with('inserted').as(
    db
      .insert(procedures)
      .values({
        id: sql.placeholder('id'),
        visitId: sql.placeholder('visitId'),
        creditId: sql.placeholder('creditId'),
        collectorId: sql.placeholder('collectorId'),
        createdAt: sql.placeholder('createdAt'),
        utcOffsetMinutes: sql.placeholder('utcOffsetMinutes'),
        outcome: sql.placeholder('outcome'),
        contactPerson: sql.placeholder('contactPerson'),
        notes: sql.placeholder('notes'),
        promiseCents: sql.placeholder('promiseCents'),
        promiseDate: sql.placeholder('promiseDate'),
        lat: sql.placeholder('lat'),
        lng: sql.placeholder('lng'),
        accuracyM: sql.placeholder('accuracyM'),
        distanceM: sql.placeholder('distanceM'),
        reviewFlags: sql.placeholder('reviewFlags'),
      })
      .onConflictDoNothing()
      .returning(),
  );

  const updatedVisit = db.$with('updated_visit').as(
    db
      .update(visits)
      .set({
        status: sql`${sql.placeholder('visitStatus')}`,
        lastProcedureAt: sql`${inserted.createdAt}`,
        updatedAt: NOW,
      })
      .from(inserted)
      .where(
        and(
          eq(visits.id, inserted.visitId),
          ne(visits.status, 'reassigned'),
          or(isNull(visits.lastProcedureAt), lte(visits.lastProcedureAt, inserted.createdAt)),
        ),
      ),
  );

  return db
    .with(inserted, updatedVisit)
    .select({ serverAt: inserted.serverAt })
    .from(inserted)
    .prepare('insert_procedure');
}

async function insertOffer(transaction: Transaction, offer: Offer): Promise<void> {
  const { rowCount } = await transaction.insert(offers).values(offer).onConflictDoNothing();

  if (rowCount === 0) {
    throw new ApiException('id_conflict', 'offer.id is already used by another record');
  }
}
