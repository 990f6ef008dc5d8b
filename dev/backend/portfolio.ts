import type { Credit, GuaranteeKind, StatementLine } from '@/lib/api/generated';
import type { GeoPoint } from '@/lib/domain/distance';

export type PortfolioStatementLine = Omit<StatementLine, 'id' | 'creditId'>;

export interface PortfolioGuarantee {
  kind: GuaranteeKind;
  description: string;
  addressText: string | null;
  point: GeoPoint | null;
}

/** A credit with everything that the central system publishes about it. */
export interface PortfolioCredit extends Omit<Credit, 'borrowerId'> {
  borrowerName: string;
  phone: string | null;
  addressText: string;
  /** The registered coordinates of the address. */
  point: GeoPoint | null;
  statementLines: PortfolioStatementLine[];
  guarantees: PortfolioGuarantee[];
}
