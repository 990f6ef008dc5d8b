import type { User } from '@/lib/api/generated';
import { getLocalDate } from '@/lib/domain/dates';
import { buildRouteBundle } from '@/test/factories';

import { DEMO_ACCOUNTS, DEMO_TIME_ZONE, type DemoAccount } from './accounts';
import { DEMO_COMPANY, SOLUTION_PRODUCTS } from './company';
import { buildDemoCredit } from './credits';
import { createStableId } from './stable-id';
import { generateTerritories } from './territories';
import { buildPortfolioRecords } from '../backend/portfolio-records';
import type { FakeSeed } from '../fake-server/data';

function buildDemoUser({ email, fullName, role, supervisor, isActive }: DemoAccount): User {
  return {
    id: createStableId(email),
    email,
    fullName,
    role,
    supervisorId: supervisor && createStableId(supervisor.email),
    supervisorName: supervisor && supervisor.fullName,
    active: isActive,
    timeZone: DEMO_TIME_ZONE,
  };
}

/** The demo accounts and today's routes, with no procedures, for the fake server. */
export function buildFakeSeed(): FakeSeed {
  const today = getLocalDate(Date.now(), DEMO_TIME_ZONE);

  return {
    company: DEMO_COMPANY,
    accounts: Object.values(DEMO_ACCOUNTS).map((account) => ({
      user: buildDemoUser(account),
      password: account.password,
    })),
    bundles: generateTerritories().map(({ collector, credits }) =>
      buildRouteBundle(buildDemoUser(collector), {
        route: { id: createStableId('route', today, collector.email) },
        visits: credits.map((template) => ({
          id: createStableId('visit', today, template.id),
          ...buildPortfolioRecords(buildDemoCredit(template, today, today)),
        })),
        products: SOLUTION_PRODUCTS,
      }),
    ),
  };
}
