import { translators } from '@/lib/i18n/translator';

import { formatLastActivity } from './collector-activity';

const CONTEXT = {
  date: '2027-01-08',
  nowMs: Date.parse('2027-01-08T11:00:00-06:00'),
  timeZone: 'America/Mexico_City',
};

it.each([
  ['10:59:30', 'Last procedure just now'],
  ['10:01:00', 'Last procedure 59\u00A0min ago'],
  ['10:00:00', 'Last procedure: 10:00'],
  ['11:05:00', 'Last procedure: 11:05'],
])('at 11:00, describes a procedure of %s as "%s"', (time, expectedText) => {
  const collector = {
    routeStatus: 'downloaded',
    lastProcedureAt: `2027-01-08T${time}-06:00`,
  } as const;

  expect(formatLastActivity(collector, CONTEXT, translators.en.t)).toBe(expectedText);
});
