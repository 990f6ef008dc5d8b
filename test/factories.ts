import { randomUUID } from 'node:crypto';

import type {
  Borrower,
  Company,
  Credit,
  Guarantee,
  Offer,
  Photo,
  Procedure,
  Route,
  RouteBundle,
  SolutionProduct,
  StatementLine,
  User,
  Visit,
} from '@/lib/api/generated';
import { addDays, getLocalDate, getStartOfDate } from '@/lib/domain/dates';

const TIME_ZONE = 'America/Mexico_City';
const PAST_INSTANT = '2026-06-15T17:00:00.000Z';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    email: 'mariana@example.com',
    fullName: 'Mariana Robles',
    role: 'collector',
    supervisorId: null,
    supervisorName: null,
    active: true,
    timeZone: TIME_ZONE,
    ...overrides,
  };
}

/** Its contact hours cover the whole day, so that a test passes at any hour. */
export function buildCompany(overrides: Partial<Company> = {}): Company {
  return {
    name: 'Cobranza Ejemplo',
    phone: '55 5555 0100',
    complaintsContact: 'quejas@example.com',
    contactHours: { start: '00:00', end: '24:00' },
    ...overrides,
  };
}

/** The address is 40 m from the fake device's default position. */
function buildBorrower(overrides: Partial<Borrower> = {}): Borrower {
  return {
    id: randomUUID(),
    fullName: 'Lucía Herrera Campos',
    phoneMasked: '•• •••• 4821',
    addressText: 'Zempoala 214, Narvarte, Benito Juárez, CDMX, 03020',
    registeredLat: 19.39648,
    registeredLng: -99.15348,
    capturedLat: null,
    capturedLng: null,
    capturedAccuracyM: null,
    capturedAt: null,
    ...overrides,
  };
}

export function buildCredit(overrides: Partial<Credit> = {}): Credit {
  return {
    id: randomUUID().slice(0, 13),
    clientName: 'Fondo Altiplano',
    productName: 'Crédito personal',
    borrowerId: randomUUID(),
    originatedOn: '2024-03-14',
    originalAmountCents: 6_500_000,
    balanceCents: 4_835_000,
    pastDueCents: 600_000,
    daysPastDue: 124,
    lastPaymentOn: null,
    lastPaymentCents: null,
    balanceAsOfDate: '2026-06-30',
    ...overrides,
  };
}

function buildStatementLine(creditId: string, overrides: Partial<StatementLine>): StatementLine {
  return {
    id: randomUUID(),
    creditId,
    date: '2026-06-06',
    concept: 'Intereses ordinarios',
    chargeCents: 0,
    paymentCents: 0,
    runningBalanceCents: 4_835_000,
    ...overrides,
  };
}

export function buildGuarantee(overrides: Partial<Guarantee> = {}): Guarantee {
  return {
    id: randomUUID(),
    creditId: '0048213',
    kind: 'vehicle',
    description: 'Nissan Versa 2021',
    addressText: null,
    lat: null,
    lng: null,
    capturedLat: null,
    capturedLng: null,
    capturedAccuracyM: null,
    capturedAt: null,
    ...overrides,
  };
}

export function buildProduct(overrides: Partial<SolutionProduct> = {}): SolutionProduct {
  return {
    id: randomUUID(),
    name: 'Ponte al corriente',
    kind: 'payment_plan',
    maxDiscountPct: 0,
    minTermMonths: 3,
    maxTermMonths: 12,
    minPaymentCents: 50_000,
    active: true,
    clientName: null,
    ...overrides,
  };
}

export function buildOffer(overrides: Partial<Offer> = {}): Offer {
  return {
    id: randomUUID(),
    procedureId: randomUUID(),
    response: 'accepted',
    monthlyCapacityCents: 100_000,
    productId: 'PLAN',
    productName: 'Ponte al corriente',
    appliedKind: 'payment_plan',
    termMonths: 6,
    paymentCents: 100_000,
    settlementCents: null,
    totalCents: 600_000,
    balanceCents: 4_835_000,
    balanceAsOfDate: '2026-06-30',
    firstPaymentDate: '2026-07-15',
    signature: null,
    ...overrides,
  };
}

export function buildPhoto({ id = randomUUID(), ...overrides }: Partial<Photo> = {}): Photo {
  return {
    id,
    procedureId: randomUUID(),
    tag: 'facade',
    remoteUrl: `/photos/${id}`,
    takenAt: PAST_INSTANT,
    lat: null,
    lng: null,
    ...overrides,
  };
}

/** Sets the `procedureId` of the given offer and photos. */
export function buildProcedure({
  id = randomUUID(),
  offer,
  photos = [],
  ...overrides
}: Partial<Procedure> = {}): Procedure {
  const createdAt = overrides.createdAt ?? PAST_INSTANT;

  return {
    id,
    visitId: randomUUID(),
    creditId: '0048213',
    collectorId: randomUUID(),
    collectorName: 'Diego Paredes',
    createdAt,
    localDate: getLocalDate(createdAt, TIME_ZONE),
    outcome: 'contact',
    contactPerson: null,
    notes: '',
    promiseCents: null,
    promiseDate: null,
    lat: 19.39612,
    lng: -99.15348,
    accuracyM: 8,
    serverAt: createdAt,
    distanceM: 40,
    reviewFlags: [],
    reviewedAt: null,
    reviewedByName: null,
    offer: offer ? { ...offer, procedureId: id } : null,
    photos: photos.map((photo) => ({ ...photo, procedureId: id })),
    ...overrides,
  };
}

/** A visit with the parts of its credit. A procedure is earlier history unless it has `visitId`. */
export interface VisitOverrides extends Partial<Visit> {
  borrower?: Partial<Borrower>;
  credit?: Partial<Credit>;
  statementLines?: Partial<StatementLine>[];
  guarantees?: Partial<Guarantee>[];
  procedures?: Partial<Procedure>[];
}

function buildVisitParts(routeId: string, order: number, overrides: VisitOverrides) {
  const {
    id = randomUUID(),
    status = 'pending',
    statementLines = [],
    guarantees = [],
    procedures = [],
  } = overrides;
  const borrower = buildBorrower({ fullName: `Acreditado ${order}`, ...overrides.borrower });
  const credit = buildCredit({ ...overrides.credit, borrowerId: borrower.id });
  const creditId = credit.id;

  return {
    visit: {
      id,
      routeId,
      creditId,
      order: overrides.order ?? order,
      status,
      updatedAt: PAST_INSTANT,
    },
    borrower,
    credit,
    statementLines: statementLines.map((line) => buildStatementLine(creditId, line)),
    guarantees: guarantees.map((guarantee) => buildGuarantee({ ...guarantee, creditId })),
    procedures: procedures.map((procedure) => buildProcedure({ ...procedure, creditId })),
  };
}

export interface BundleOverrides {
  route?: Partial<Route>;
  visits?: VisitOverrides[];
  products?: SolutionProduct[];
}

/** By default, the route is for the collector's current date and has one pending visit. */
export function buildRouteBundle(collector: User, overrides: BundleOverrides = {}): RouteBundle {
  const date = overrides.route?.date ?? getLocalDate(Date.now(), collector.timeZone);
  const route: Route = {
    id: randomUUID(),
    collectorId: collector.id,
    date,
    downloadedAt: null,
    closesAt: getStartOfDate(addDays(date, 1), collector.timeZone),
    status: 'assigned',
    ...overrides.route,
  };
  const parts = (overrides.visits ?? [{}]).map((visit, index) =>
    buildVisitParts(route.id, index + 1, visit),
  );

  return {
    route,
    visits: parts.map((part) => part.visit),
    credits: parts.map((part) => part.credit),
    borrowers: parts.map((part) => part.borrower),
    statementLines: parts.flatMap((part) => part.statementLines),
    guarantees: parts.flatMap((part) => part.guarantees),
    procedures: parts.flatMap((part) => part.procedures),
    products: overrides.products ?? [],
  };
}
