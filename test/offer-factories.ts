import { randomUUID } from 'node:crypto';

import type { Agreement } from '@/lib/db/agreements';
import type { Quote } from '@/lib/domain/offers';

export function buildQuote(overrides: Partial<Quote> = {}): Quote {
  return {
    monthlyCapacityCents: 100_000,
    productId: 'PLAN-12',
    productName: 'Ponte al corriente',
    appliedKind: 'payment_plan',
    termMonths: 6,
    paymentCents: 100_000,
    totalCents: 600_000,
    balanceCents: 4_835_000,
    balanceAsOfDate: '2027-01-07',
    ...overrides,
  };
}

export interface AgreementOverrides extends Partial<Omit<Agreement, 'offer'>> {
  offer?: Partial<Agreement['offer']>;
}

export function buildAgreement({ offer, ...overrides }: AgreementOverrides = {}): Agreement {
  return {
    date: '2027-01-08',
    collectorName: 'Mariana Robles',
    borrowerName: 'Lucía Herrera Campos',
    notes: '',
    credit: { id: '0048213', clientName: 'Fondo Altiplano', productName: 'Crédito personal' },
    offer: {
      ...buildQuote(),
      id: randomUUID(),
      procedureId: randomUUID(),
      response: 'accepted',
      settlementCents: null,
      firstPaymentDate: '2027-01-15',
      signature: null,
      ...offer,
    },
    ...overrides,
  };
}
