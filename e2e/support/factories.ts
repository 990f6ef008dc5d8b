import { randomInt } from 'node:crypto';

import type { PortfolioCredit, PortfolioGuarantee } from '@/dev/backend/portfolio';
import { DEFAULT_SETTINGS } from '@/dev/fakes/device';
import { addDays, getLocalDate } from '@/lib/domain/dates';

/** A credit with a unique number, whose address is at the fake device's default position. */
export function buildCredit(overrides: Partial<PortfolioCredit> = {}): PortfolioCredit {
  const utcDate = getLocalDate(Date.now(), 'UTC');

  return {
    id: String(randomInt(100_000_000, 1_000_000_000)),
    borrowerName: 'Lucía Herrera Campos',
    phone: '5500004821',
    addressText: 'Zempoala 214, Narvarte, Benito Juárez, CDMX, 03020',
    point: DEFAULT_SETTINGS.position,
    clientName: 'Fondo Altiplano',
    productName: 'Crédito personal',
    originatedOn: '2024-03-14',
    originalAmountCents: 6_500_000,
    balanceCents: 4_835_000,
    pastDueCents: 600_000,
    daysPastDue: 124,
    lastPaymentOn: addDays(utcDate, -155),
    lastPaymentCents: 150_000,
    balanceAsOfDate: addDays(utcDate, -2),
    statementLines: [],
    guarantees: [],
    ...overrides,
  };
}

export function buildGuarantee(overrides: Partial<PortfolioGuarantee> = {}): PortfolioGuarantee {
  return {
    kind: 'vehicle',
    description: 'Sedán gris, cuatro puertas',
    addressText: null,
    point: null,
    ...overrides,
  };
}
