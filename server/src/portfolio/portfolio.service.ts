import { Inject, Injectable } from '@nestjs/common';
import { eq, inArray } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { DATABASE } from '../database/database.module.js';
import {
  borrowers,
  credits,
  guarantees,
  solutionProducts,
  statementLines,
} from '../database/schema/index.js';
import { inArrayPlaceholder } from '../database/sql.js';
import type { Portfolio, SolutionProduct } from './portfolio.schemas.js';

const statementLineColumns = {
  id: statementLines.id,
  creditId: statementLines.creditId,
  date: statementLines.date,
  concept: statementLines.concept,
  chargeCents: statementLines.chargeCents,
  paymentCents: statementLines.paymentCents,
  runningBalanceCents: statementLines.runningBalanceCents,
};

/** Reads what the central system imports. Callers check access. */
@Injectable()
export class PortfolioService {
  private readonly queries;

  constructor(@Inject(DATABASE) private readonly db: Database) {
    this.queries = prepareQueries(db);
  }

  async getPortfolio(creditIds: string[]): Promise<Portfolio> {
    const [creditRows, borrowerRows, statementRows, guaranteeRows, productRows] = await Promise.all(
      [
        this.queries.credits.execute({ creditIds }),
        this.queries.borrowers.execute({ creditIds }),
        this.queries.statementLines.execute({ creditIds }),
        this.queries.guarantees.execute({ creditIds }),
        this.queries.products.execute(),
      ],
    );

    return {
      credits: creditRows,
      borrowers: borrowerRows,
      statementLines: statementRows,
      guarantees: guaranteeRows,
      products: productRows,
    };
  }

  async findProduct(productId: string): Promise<SolutionProduct | undefined> {
    const [product] = await this.db
      .select()
      .from(solutionProducts)
      .where(eq(solutionProducts.id, productId));

    return product;
  }
}

function prepareQueries(db: Database) {
  const isRequestedCredit = inArrayPlaceholder(credits.id, 'creditIds');
  const borrowerIds = db.select({ id: credits.borrowerId }).from(credits).where(isRequestedCredit);

  return {
    credits: db.select().from(credits).where(isRequestedCredit).prepare('find_credits'),

    borrowers: db
      .select()
      .from(borrowers)
      .where(inArray(borrowers.id, borrowerIds))
      .prepare('find_borrowers'),

    statementLines: db
      .select(statementLineColumns)
      .from(statementLines)
      .where(inArrayPlaceholder(statementLines.creditId, 'creditIds'))
      .orderBy(statementLines.creditId, statementLines.date, statementLines.lineNumber)
      .prepare('find_statement_lines'),

    guarantees: db
      .select()
      .from(guarantees)
      .where(inArrayPlaceholder(guarantees.creditId, 'creditIds'))
      .orderBy(guarantees.creditId, guarantees.description)
      .prepare('find_guarantees'),

    products: db
      .select()
      .from(solutionProducts)
      .where(eq(solutionProducts.active, true))
      .orderBy(solutionProducts.id)
      .prepare('find_active_products'),
  };
}
