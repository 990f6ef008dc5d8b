import { buildStrokePath, extendStroke, startStroke } from './signature';

const START = { x: 10, y: 20 };
const END = { x: 30, y: 60 };

it('adds a point to the last stroke', () => {
  expect(extendStroke([[END], [START]], END)).toEqual([[END], [START, END]]);
});

it.each([
  { point: { x: 10.4, y: 20.6 }, expected: { x: 10, y: 21 } },
  { point: { x: -0.2, y: -80 }, expected: { x: 0, y: 0 } },
  { point: { x: 1200, y: 501 }, expected: { x: 1000, y: 500 } },
])('stores $point as $expected', ({ point, expected }) => {
  expect(startStroke([], point)).toEqual([[expected]]);
});

it('ignores a movement shorter than 4 units', () => {
  expect(extendStroke([[START]], { x: 12, y: 22 })).toEqual([[START]]);
});

it.each([startStroke, extendStroke])('adds no point beyond 5,000 with %p', (addPoint) => {
  const signature = [Array.from({ length: 5000 }, () => START)];

  expect(addPoint(signature, END).flat()).toHaveLength(5000);
});

it('draws a stroke from its first point to its last', () => {
  expect(buildStrokePath([START, END])).toBe('M10 20L20 40Q30 60 30 60');
});

it('draws a single point as a zero-length line', () => {
  expect(buildStrokePath([START])).toBe('M10 20L10 20');
});
