import { getLocalDate } from '@/lib/domain/dates';

import { DEMO_TIME_ZONE } from './accounts';
import { buildDemoCredit } from './credits';
import { buildDailyProcedures, buildPastProcedures, type DemoProcedure } from './procedures';
import { generateTerritories } from './territories';
import type { RouteAssignment } from '../backend/imports';
import type { PortfolioCredit } from '../backend/portfolio';

interface DemoData {
  credits: PortfolioCredit[];
  assignments: RouteAssignment[];
  procedures: DemoProcedure[];
}

/** What to publish at `nowMs`. Only the demo's first day, `startDate`, includes the history. */
export function buildDemoData(startDate: string, nowMs: number): DemoData {
  const today = getLocalDate(nowMs, DEMO_TIME_ZONE);
  const territories = generateTerritories();

  const pastProcedures = (today === startDate ? territories : [])
    .flatMap((territory) => buildPastProcedures(territory, startDate))
    .sort((first, second) => first.request.createdAt.localeCompare(second.request.createdAt));
  const pastAssignments = pastProcedures.map(({ date, collector, request }) => ({
    date,
    collectorEmail: collector.email,
    creditId: request.creditId,
  }));

  const dailyProcedures = territories.flatMap((territory) =>
    buildDailyProcedures(territory, nowMs),
  );
  const dailyAssignments = territories.flatMap(({ collector, credits }) =>
    credits.map(({ id }) => ({ date: today, collectorEmail: collector.email, creditId: id })),
  );

  return {
    credits: territories
      .flatMap((territory) => territory.credits)
      .map((template) => buildDemoCredit(template, startDate, today)),
    assignments: [...pastAssignments, ...dailyAssignments],
    procedures: [...pastProcedures, ...dailyProcedures],
  };
}
