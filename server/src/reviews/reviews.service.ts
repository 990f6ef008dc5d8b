import { Inject, Injectable } from '@nestjs/common';
import { and, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { type Database, getOnlyRow } from '../database/database.js';
import { DATABASE } from '../database/database.module.js';
import { borrowers, credits, procedures, users, visits } from '../database/schema/index.js';
import { ApiException } from '../errors/api-exception.js';
import { ProcedureReaderService } from '../procedures/procedure-reader.service.js';
import type { Procedure } from '../procedures/procedures.schemas.js';
import { visitColumns } from '../visits/visit-columns.js';
import { REVIEW_CONDITIONS } from './review-conditions.js';
import { encodeCursor, type FlaggedProcedurePage, type FlaggedQuery } from './reviews.schemas.js';

@Injectable()
export class ReviewsService {
  constructor(
    @Inject(DATABASE) private readonly db: Database,
    private readonly reader: ProcedureReaderService,
  ) {}

  async listFlaggedProcedures(
    supervisorId: string,
    { status, cursor, limit }: FlaggedQuery,
  ): Promise<FlaggedProcedurePage> {
    const isListed = and(this.buildTeamCondition(supervisorId), REVIEW_CONDITIONS[status]);
    const isAfterCursor =
      cursor &&
      sql`(${procedures.createdAt}, ${procedures.id}) < (${cursor.createdAt}, ${cursor.id})`;

    // The row past the limit only tells whether another page follows.
    const [rows, totalCount] = await Promise.all([
      this.findRows(and(isListed, isAfterCursor), limit + 1),
      this.db.$count(procedures, isListed),
    ]);
    const pageRows = rows.slice(0, limit);

    const pageProcedures = await this.reader.findProcedures(pageRows.map((row) => row.procedureId));
    const items = pageRows.map(({ procedureId, ...context }) => ({
      procedure: getOnlyRow(pageProcedures.filter((procedure) => procedure.id === procedureId)),
      ...context,
    }));

    const lastItem = items.at(-1);
    const nextCursor = lastItem && rows.length > limit ? encodeCursor(lastItem.procedure) : null;

    return { items, nextCursor, totalCount };
  }

  /** The first review stays: a repeat changes neither the reviewer nor the time. */
  async reviewProcedure(supervisorId: string, procedureId: string): Promise<Procedure> {
    const { rowCount } = await this.db
      .update(procedures)
      .set({
        reviewedAt: sql`coalesce(${procedures.reviewedAt}, now())`,
        reviewedById: sql`coalesce(${procedures.reviewedById}, ${supervisorId})`,
      })
      .where(and(eq(procedures.id, procedureId), this.buildTeamCondition(supervisorId)));

    if (rowCount === 0) {
      throw new ApiException('procedure_not_found');
    }

    return this.reader.getProcedure(procedureId);
  }

  private buildTeamCondition(supervisorId: string): SQL {
    const collectorIds = this.db
      .select({ id: users.id })
      .from(users)
      .where(eq(users.supervisorId, supervisorId));

    return inArray(procedures.collectorId, collectorIds);
  }

  private findRows(condition: SQL | undefined, limit: number) {
    const page = this.db
      .select({ id: procedures.id, visitId: procedures.visitId, createdAt: procedures.createdAt })
      .from(procedures)
      .where(condition)
      .orderBy(desc(procedures.createdAt), desc(procedures.id))
      .limit(limit)
      .as('page');

    return this.db
      .select({
        procedureId: page.id,
        borrower: borrowers,
        visit: visitColumns,
        routeDate: visits.routeDate,
      })
      .from(page)
      .innerJoin(visits, eq(visits.id, page.visitId))
      .innerJoin(credits, eq(credits.id, visits.creditId))
      .innerJoin(borrowers, eq(borrowers.id, credits.borrowerId))
      .orderBy(desc(page.createdAt), desc(page.id));
  }
}
