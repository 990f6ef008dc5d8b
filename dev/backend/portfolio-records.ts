import { randomUUID } from 'node:crypto';

import type { Borrower, Credit, Guarantee, StatementLine } from '@/lib/api/generated';

import type { PortfolioCredit } from './portfolio';

interface PortfolioRecords {
  credit: Credit;
  borrower: Borrower;
  statementLines: StatementLine[];
  guarantees: Guarantee[];
}

const NO_CAPTURE = {
  capturedLat: null,
  capturedLng: null,
  capturedAccuracyM: null,
  capturedAt: null,
};

/** Returns the records that an import of `portfolioCredit` would create. */
export function buildPortfolioRecords(portfolioCredit: PortfolioCredit): PortfolioRecords {
  const { borrowerName, phone, addressText, point, statementLines, guarantees, ...credit } =
    portfolioCredit;
  const borrowerId = randomUUID();

  return {
    credit: { ...credit, borrowerId },
    borrower: {
      id: borrowerId,
      fullName: borrowerName,
      phoneMasked: phone && `•• •••• ${phone.slice(-4)}`,
      addressText,
      registeredLat: point?.lat ?? null,
      registeredLng: point?.lng ?? null,
      ...NO_CAPTURE,
    },
    statementLines: statementLines.map((line) => ({
      ...line,
      id: randomUUID(),
      creditId: credit.id,
    })),
    guarantees: guarantees.map(({ point: guaranteePoint, ...guarantee }) => ({
      ...guarantee,
      id: randomUUID(),
      creditId: credit.id,
      lat: guaranteePoint?.lat ?? null,
      lng: guaranteePoint?.lng ?? null,
      ...NO_CAPTURE,
    })),
  };
}
