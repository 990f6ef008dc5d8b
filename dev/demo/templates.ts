import type { PhotoTag, ProcedureOutcome } from '@/lib/api/generated';

import type { DemoCollector } from './accounts';
import type { PortfolioCredit } from '../backend/portfolio';

/** A procedure without its dates. */
export interface ProcedureTemplate {
  outcome: ProcedureOutcome;
  notes: string;
  contactPerson?: string;
  /** `dueInDays` counts from the date of the procedure. */
  promise?: { cents: number; dueInDays: number };
  /** The borrower's response to the payment plan. */
  offerResponse?: 'accepted' | 'considering' | 'rejected';
  /** The distance from the address. Null when there was no GPS fix. */
  distanceM: number | null;
  isMockLocation?: boolean;
  photoTags?: PhotoTag[];
  /** Leaves the procedure in the supervisor's review list. Other flagged ones are reviewed. */
  isReviewPending?: boolean;
}

export interface PastProcedureTemplate extends ProcedureTemplate {
  daysAgo: number;
  /** Local time, as HH:mm. */
  time: string;
  /** Defaults to the collector who has the credit now. */
  collector?: DemoCollector;
}

type UndatedCreditField =
  | 'id'
  | 'borrowerName'
  | 'clientName'
  | 'productName'
  | 'addressText'
  | 'point'
  | 'balanceCents'
  | 'pastDueCents'
  | 'daysPastDue'
  | 'guarantees';

/** A credit without its dates. Every `daysAgo` counts from the first day of the demo. */
export interface CreditTemplate extends Pick<PortfolioCredit, UndatedCreditField> {
  installmentCents: number;
  /** A payment made after the credit fell into arrears. */
  recentPayment?: { cents: number; daysAgo: number };
  history: PastProcedureTemplate[];
  /** Replaces the generated procedure when the credit is in the visited part of a day's route. */
  dailyProcedure?: ProcedureTemplate;
}
