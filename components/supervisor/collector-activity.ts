import moment from 'moment';

import type { CollectorSummary } from '@/lib/api/generated';
import { getLocalDate, getLocalTime } from '@/lib/domain/dates';
import type { Translator } from '@/lib/i18n/translator';

const MINUTES_PER_HOUR = 60;

interface ActivityContext {
  /** The date of the board. */
  date: string;
  nowMs: number;
  timeZone: string;
}

export function formatLastActivity(
  { routeStatus, lastProcedureAt }: Pick<CollectorSummary, 'routeStatus' | 'lastProcedureAt'>,
  { date, nowMs, timeZone }: ActivityContext,
  t: Translator['t'],
): string {
  if (routeStatus === null) {
    return t('supervisor.collector.noRoute');
  }

  if (lastProcedureAt === null) {
    const isToday = date === getLocalDate(nowMs, timeZone);

    return t(`supervisor.collector.activity.${isToday ? 'noneToday' : 'none'}`);
  }

  // The count is negative when the collector's clock is ahead of this phone's.
  const minuteCount = moment(nowMs).diff(lastProcedureAt, 'minutes');

  if (minuteCount < 0 || minuteCount >= MINUTES_PER_HOUR) {
    const time = getLocalTime(lastProcedureAt, timeZone);

    return t('supervisor.collector.activity.atTime', { time });
  }

  return minuteCount === 0
    ? t('supervisor.collector.activity.now')
    : t('supervisor.collector.activity.minutesAgo', { minuteCount });
}
