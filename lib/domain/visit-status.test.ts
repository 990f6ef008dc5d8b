import { countVisits, getVisitStatus } from './visit-status';

it.each([
  ['pending', undefined, 'pending'],
  ['visited', undefined, 'visited'],
  ['pending', 'absent', 'visited'],
  ['visited', 'wrong_address', 'not_located'],
  ['not_located', 'contact', 'visited'],
  ['reassigned', 'contact', 'reassigned'],
] as const)(
  'combines the server status %s and the outcome %s into %s',
  (serverStatus, outcome, expectedStatus) => {
    expect(getVisitStatus(serverStatus, outcome)).toBe(expectedStatus);
  },
);

it('counts a not-located visit as visited', () => {
  expect(countVisits([{ status: 'visited' }, { status: 'not_located' }])).toMatchObject({
    visitedCount: 2,
    notLocatedCount: 1,
  });
});

it('leaves a reassigned visit out of the assigned count', () => {
  expect(countVisits([{ status: 'pending' }, { status: 'reassigned' }]).assignedCount).toBe(1);
});
