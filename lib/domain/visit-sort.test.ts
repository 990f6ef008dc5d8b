import { createShortestPathSort, sortVisits, type VisitSort } from './visit-sort';

type TestVisit = Parameters<typeof createShortestPathSort>[1][number];

const ORIGIN = { lat: 19.4, lng: -99.15 };

function buildPoint(northKm: number) {
  return { ...ORIGIN, lat: ORIGIN.lat + northKm / 111.195 };
}

function buildVisit(id: string, overrides: Partial<TestVisit> = {}): TestVisit {
  return {
    id,
    status: 'pending',
    point: ORIGIN,
    credit: { daysPastDue: 30, balanceCents: 100 },
    ...overrides,
  };
}

function listSortedIds(visits: TestVisit[], sort: VisitSort): string[] {
  return sortVisits(visits, sort).map(({ visit }) => visit.id);
}

describe('sortVisits', () => {
  const visits = [
    buildVisit('a', { credit: { daysPastDue: 10, balanceCents: 200 } }),
    buildVisit('b', { credit: { daysPastDue: 90, balanceCents: 100 } }),
    buildVisit('c', { credit: { daysPastDue: 30, balanceCents: 300 } }),
  ];

  it.each([
    { kind: 'assigned', expected: ['a', 'b', 'c'] },
    { kind: 'most_overdue', expected: ['b', 'c', 'a'] },
    { kind: 'largest_balance', expected: ['c', 'a', 'b'] },
  ] as const)('orders by $kind', ({ kind, expected }) => {
    expect(listSortedIds(visits, { kind })).toEqual(expected);
  });

  it('breaks a tie by the assigned order', () => {
    expect(listSortedIds([buildVisit('b'), buildVisit('a')], { kind: 'most_overdue' })).toEqual([
      'b',
      'a',
    ]);
  });

  it('numbers the visits in their new order', () => {
    const [first] = sortVisits(visits, { kind: 'largest_balance' });

    expect(first).toMatchObject({ number: 1, visit: { id: 'c' } });
  });

  it('puts a visit that the stored path lacks last', () => {
    const sort: VisitSort = { kind: 'shortest_path', visitIds: ['c', 'b'], savedM: 0 };

    expect(listSortedIds(visits, sort)).toEqual(['c', 'b', 'a']);
  });
});

describe('createShortestPathSort', () => {
  const near = buildVisit('near', { point: buildPoint(1) });
  const far = buildVisit('far', { point: buildPoint(3) });

  it('reports the distance saved against the assigned order', () => {
    expect(createShortestPathSort(ORIGIN, [far, near]).savedM).toBe(2000);
  });

  it('saves nothing when the assigned order is the shortest', () => {
    expect(createShortestPathSort(ORIGIN, [near, far]).savedM).toBe(0);
  });

  it('puts a visit without coordinates last', () => {
    const sort = createShortestPathSort(ORIGIN, [
      buildVisit('unlocated', { point: null }),
      far,
      near,
    ]);

    expect(sort.visitIds).toEqual(['near', 'far', 'unlocated']);
  });

  it('puts a finished visit before the path, wherever it is', () => {
    const finished = buildVisit('finished', { status: 'visited', point: buildPoint(2) });

    expect(createShortestPathSort(ORIGIN, [far, finished, near]).visitIds).toEqual([
      'finished',
      'near',
      'far',
    ]);
  });
});
