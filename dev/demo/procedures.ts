import { faker } from '@faker-js/faker/locale/base';
import moment from 'moment';

import type { PhotoTag, ProcedureRequest } from '@/lib/api/generated';
import { addDays, formatInstantWithOffset, getLocalDate, getStartOfDate } from '@/lib/domain/dates';

import { DEMO_TIME_ZONE, type DemoCollector } from './accounts';
import { offsetPoint } from './addresses';
import { generateProcedure } from './generated-procedures';
import { buildPlanOffer } from './offers';
import { createStableId } from './stable-id';
import type { CreditTemplate, ProcedureTemplate } from './templates';
import type { Territory } from './territories';

const SHIFT_START_TIME = '08:00';
const SHIFT_END_TIME = '20:30';
const GPS_ACCURACY_M = 12;

export interface DemoProcedure {
  collector: DemoCollector;
  date: string;
  /** The visit gets its id when its route is imported. */
  request: Omit<ProcedureRequest, 'visitId'>;
  photos: { id: string; tag: PhotoTag }[];
  isReviewPending: boolean;
}

function getInstantMs(date: string, time: string): number {
  return Date.parse(getStartOfDate(date, DEMO_TIME_ZONE)) + moment.duration(time).asMilliseconds();
}

function buildProcedure(
  territory: Territory,
  credit: CreditTemplate,
  template: ProcedureTemplate,
  createdAtMs: number,
): DemoProcedure {
  const { promise, offerResponse, distanceM, photoTags = [], isReviewPending = false } = template;
  const date = getLocalDate(createdAtMs, DEMO_TIME_ZONE);
  const id = createStableId(date, credit.id);
  const fix = distanceM !== null && {
    ...offsetPoint(credit.point ?? territory.center, -0.6 * distanceM, -0.8 * distanceM),
    accuracyM: GPS_ACCURACY_M,
    isMockLocation: template.isMockLocation,
  };

  return {
    collector: territory.collector,
    date,
    request: {
      id,
      creditId: credit.id,
      createdAt: formatInstantWithOffset(createdAtMs, DEMO_TIME_ZONE),
      outcome: template.outcome,
      contactPerson: template.contactPerson,
      notes: template.notes,
      promiseCents: promise?.cents,
      promiseDate: promise && addDays(date, promise.dueInDays),
      offer: offerResponse && {
        id: createStableId(id, 'offer'),
        ...buildPlanOffer(credit, offerResponse, date),
      },
      ...fix,
    },
    photos: photoTags.map((tag) => ({ id: createStableId(id, tag), tag })),
    isReviewPending,
  };
}

/** The procedures recorded before `startDate`. */
export function buildPastProcedures(territory: Territory, startDate: string): DemoProcedure[] {
  return territory.credits.flatMap((credit) =>
    credit.history.map(({ daysAgo, time, collector = territory.collector, ...template }) => {
      const createdAtMs = getInstantMs(addDays(startDate, -daysAgo), time);

      return { ...buildProcedure(territory, credit, template, createdAtMs), collector };
    }),
  );
}

/**
 * The procedures of the day in progress, spread over the part of the shift that has passed at
 * `nowMs`. Before the shift they start at midnight, so that none is in the future.
 */
export function buildDailyProcedures(territory: Territory, nowMs: number): DemoProcedure[] {
  const today = getLocalDate(nowMs, DEMO_TIME_ZONE);
  const shiftStartMs = getInstantMs(today, SHIFT_START_TIME);
  const startMs = nowMs > shiftStartMs ? shiftStartMs : getInstantMs(today, '00:00');
  const endMs = Math.min(nowMs, getInstantMs(today, SHIFT_END_TIME));
  const intervalMs = (endMs - startMs) / territory.visitedCount;

  return territory.credits.slice(0, territory.visitedCount).map((credit, index) => {
    faker.seed([...Buffer.from(today + credit.id)]);
    const template =
      credit.dailyProcedure ?? generateProcedure(credit.borrowerName, credit.installmentCents);

    return buildProcedure(territory, credit, template, startMs + (index + 0.5) * intervalMs);
  });
}
