import { getRouteStatus } from './route-status';

const CLOSES_AT = '2027-01-09T06:00:00.000Z';

it.each([
  { now: '2027-01-09T05:59:59Z', downloadedAt: null, status: 'assigned' },
  { now: '2027-01-09T05:59:59Z', downloadedAt: '2027-01-08T14:00:00Z', status: 'downloaded' },
  { now: '2027-01-09T06:00:00Z', downloadedAt: '2027-01-08T14:00:00Z', status: 'closed' },
])('is $status at $now with downloadedAt $downloadedAt', ({ now, downloadedAt, status }) => {
  expect(getRouteStatus({ closesAt: CLOSES_AT, downloadedAt }, Date.parse(now))).toBe(status);
});
