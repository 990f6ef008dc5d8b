import type { Company, LocationRequest, Route, RouteBundle, User } from '@/lib/api/generated';

export interface FakeAccount {
  user: User;
  password: string;
}

export interface FakeSeed {
  accounts: FakeAccount[];
  bundles?: RouteBundle[];
  company?: Company;
}

export interface FakeData extends Omit<RouteBundle, 'route'> {
  accounts: FakeAccount[];
  company: Company;
  routes: Route[];
  locations: LocationRequest[];
  userIdByToken: Map<string, string>;
}

const DEFAULT_COMPANY: Company = {
  name: null,
  phone: null,
  complaintsContact: null,
  contactHours: { start: '00:00', end: '24:00' },
};

export function createFakeData({
  accounts,
  bundles = [],
  company = DEFAULT_COMPANY,
}: FakeSeed): FakeData {
  /** Copies each row once, so that the server never changes the objects of its seed. */
  function copyRows<Row extends { id: string }>(getRows: (bundle: RouteBundle) => Row[]): Row[] {
    return [...new Map(bundles.flatMap(getRows).map((row) => [row.id, { ...row }])).values()];
  }

  return {
    accounts: accounts.map(({ user, password }) => ({ user: { ...user }, password })),
    company,
    routes: copyRows((bundle) => [bundle.route]),
    visits: copyRows((bundle) => bundle.visits),
    credits: copyRows((bundle) => bundle.credits),
    borrowers: copyRows((bundle) => bundle.borrowers),
    statementLines: copyRows((bundle) => bundle.statementLines),
    guarantees: copyRows((bundle) => bundle.guarantees),
    procedures: copyRows((bundle) => bundle.procedures),
    products: copyRows((bundle) => bundle.products),
    locations: [],
    userIdByToken: new Map(),
  };
}
