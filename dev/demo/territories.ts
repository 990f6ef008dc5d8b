import { faker } from '@faker-js/faker/locale/base';

import type { GeoPoint } from '@/lib/domain/distance';

import { DEMO_ACCOUNTS, type DemoCollector } from './accounts';
import { COLLECTOR_CASES } from './collector-cases';
import { generateCredit } from './generated-credits';
import { type Neighborhood, NEIGHBORHOODS } from './neighborhoods';
import { CONDUCT_CASES, LOCATION_CASES } from './review-cases';
import type { CreditTemplate } from './templates';

const PORTFOLIO_SEED = 1;

interface TerritoryDefinition {
  collector: DemoCollector;
  neighborhoods: [Neighborhood, ...Neighborhood[]];
  creditCount: number;
  /** How many visits of a day's route are done when the day is published. */
  visitedCount: number;
  /** Overrides of the first credits. */
  cases?: Partial<CreditTemplate>[];
}

/** The credits of one collector, in route order. */
export interface Territory extends Pick<TerritoryDefinition, 'collector' | 'visitedCount'> {
  center: GeoPoint;
  credits: CreditTemplate[];
}

const TERRITORY_DEFINITIONS: TerritoryDefinition[] = [
  {
    collector: DEMO_ACCOUNTS.mariana,
    neighborhoods: [NEIGHBORHOODS.narvarte, NEIGHBORHOODS.alamos, NEIGHBORHOODS.delValle],
    creditCount: 32,
    visitedCount: 0,
    cases: COLLECTOR_CASES,
  },
  {
    collector: DEMO_ACCOUNTS.diego,
    neighborhoods: [NEIGHBORHOODS.portales, NEIGHBORHOODS.nativitas],
    creditCount: 28,
    visitedCount: 21,
    cases: LOCATION_CASES,
  },
  {
    collector: DEMO_ACCOUNTS.itzel,
    neighborhoods: [NEIGHBORHOODS.romaSur, NEIGHBORHOODS.doctores],
    creditCount: 30,
    visitedCount: 14,
    cases: CONDUCT_CASES,
  },
  {
    collector: DEMO_ACCOUNTS.oscar,
    neighborhoods: [NEIGHBORHOODS.santoDomingo, NEIGHBORHOODS.ajusco],
    creditCount: 28,
    visitedCount: 0,
  },
  {
    collector: DEMO_ACCOUNTS.paola,
    neighborhoods: [NEIGHBORHOODS.santaMaria, NEIGHBORHOODS.claveria],
    creditCount: 30,
    visitedCount: 9,
  },
  {
    collector: DEMO_ACCOUNTS.andres,
    neighborhoods: [NEIGHBORHOODS.lindavista, NEIGHBORHOODS.industrial],
    creditCount: 29,
    visitedCount: 0,
  },
];

/** Returns the same territories on every call. */
export function generateTerritories(): Territory[] {
  faker.seed(PORTFOLIO_SEED);

  return TERRITORY_DEFINITIONS.map(
    ({ collector, neighborhoods, creditCount, visitedCount, cases }) => ({
      collector,
      visitedCount,
      center: neighborhoods[0].center,
      credits: Array.from({ length: creditCount }, (_, index) => ({
        ...generateCredit(faker.helpers.arrayElement(neighborhoods)),
        ...cases?.[index],
      })),
    }),
  );
}
