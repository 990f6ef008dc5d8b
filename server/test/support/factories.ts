import { randomUUID } from 'node:crypto';
import type { InferInsertModel, InferSelectModel, Table } from 'drizzle-orm';
import { hashPassword } from '../../src/auth/password.js';
import { type Database, getOnlyRow } from '../../src/database/database.js';
import * as tables from '../../src/database/schema/index.js';

export const PASSWORD = 'correct horse battery';
export const ROUTE_DATE = '2027-01-08';

const DAY_MS = 86_400_000;

const passwordHash = await hashPassword(PASSWORD);

type Overrides<T extends Table> = Partial<InferInsertModel<T>>;
type Route = InferSelectModel<typeof tables.routes>;

export function getInstantInDays(dayCount: number) {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString();
}

/** Each factory inserts one row and returns it. Parent rows come first, then the overrides. */
export function createFactories(db: Database) {
  function createUser(overrides: Overrides<typeof tables.users> = {}) {
    return db
      .insert(tables.users)
      .values({
        email: `${randomUUID()}@example.com`,
        fullName: 'Ana Robles Díaz',
        role: 'collector',
        passwordHash,
        ...overrides,
      })
      .returning()
      .then(getOnlyRow);
  }

  function createBorrower(overrides: Overrides<typeof tables.borrowers> = {}) {
    return db
      .insert(tables.borrowers)
      .values({
        fullName: 'Lucía Herrera Campos',
        phoneMasked: '•• •••• 4821',
        addressText: 'Zempoala 214, Narvarte, CDMX',
        registeredLat: 19.4,
        registeredLng: -99.15,
        ...overrides,
      })
      .returning()
      .then(getOnlyRow);
  }

  async function createCredit(overrides: Overrides<typeof tables.credits> = {}) {
    return db
      .insert(tables.credits)
      .values({
        id: `CR-${randomUUID()}`,
        clientName: 'Fondo Altiplano',
        productName: 'Crédito personal',
        borrowerId: overrides.borrowerId ?? (await createBorrower()).id,
        originatedOn: '2024-03-14',
        originalAmountCents: 6_500_000,
        balanceCents: 1_000_000,
        pastDueCents: 600_000,
        daysPastDue: 124,
        balanceAsOfDate: '2027-01-07',
        ...overrides,
      })
      .returning()
      .then(getOnlyRow);
  }

  function createStatementLine(
    credit: { id: string },
    overrides: Overrides<typeof tables.statementLines> = {},
  ) {
    return db
      .insert(tables.statementLines)
      .values({
        creditId: credit.id,
        date: '2026-12-06',
        lineNumber: 1,
        concept: 'Intereses ordinarios',
        chargeCents: 93_750,
        paymentCents: 0,
        runningBalanceCents: 1_000_000,
        ...overrides,
      })
      .returning()
      .then(getOnlyRow);
  }

  function createGuarantee(
    credit: { id: string },
    overrides: Overrides<typeof tables.guarantees> = {},
  ) {
    return db
      .insert(tables.guarantees)
      .values({ creditId: credit.id, kind: 'vehicle', description: 'Sedán gris', ...overrides })
      .returning()
      .then(getOnlyRow);
  }

  function createProduct(overrides: Overrides<typeof tables.solutionProducts> = {}) {
    return db
      .insert(tables.solutionProducts)
      .values({
        id: `PLAN-${randomUUID()}`,
        name: 'Ponte al corriente',
        kind: 'payment_plan',
        maxDiscountPct: 0,
        minTermMonths: 3,
        maxTermMonths: 12,
        minPaymentCents: 50_000,
        ...overrides,
      })
      .returning()
      .then(getOnlyRow);
  }

  /** The route is open, whatever its date, unless `closesAt` is overridden. */
  function createRoute(collector: { id: string }, overrides: Overrides<typeof tables.routes> = {}) {
    return db
      .insert(tables.routes)
      .values({
        collectorId: collector.id,
        date: ROUTE_DATE,
        closesAt: getInstantInDays(1),
        ...overrides,
      })
      .returning()
      .then(getOnlyRow);
  }

  async function createVisit(route: Route, overrides: Overrides<typeof tables.visits> = {}) {
    return db
      .insert(tables.visits)
      .values({
        routeId: route.id,
        routeDate: route.date,
        creditId: overrides.creditId ?? (await createCredit()).id,
        order: 1,
        ...overrides,
      })
      .returning()
      .then(getOnlyRow);
  }

  /** Inserts the row only: the visit's status does not change. */
  function createProcedure(
    collector: { id: string },
    visit: { id: string; creditId: string },
    overrides: Overrides<typeof tables.procedures> = {},
  ) {
    return db
      .insert(tables.procedures)
      .values({
        id: randomUUID(),
        visitId: visit.id,
        creditId: visit.creditId,
        collectorId: collector.id,
        createdAt: `${ROUTE_DATE}T10:30:00-06:00`,
        utcOffsetMinutes: -360,
        outcome: 'absent',
        ...overrides,
      })
      .returning()
      .then(getOnlyRow);
  }

  return {
    createUser,
    createBorrower,
    createCredit,
    createStatementLine,
    createGuarantee,
    createProduct,
    createRoute,
    createVisit,
    createProcedure,
  };
}
