import { limitInsets } from './map-insets';

it.each([
  { mapHeight: 780, expected: { top: 200, bottom: 250 } },
  { mapHeight: 500, expected: { top: 110, bottom: 250 } },
  { mapHeight: 0, expected: { top: 0, bottom: 0 } },
])(
  'limits insets of 200 and 250 to $expected on a map $mapHeight high',
  ({ mapHeight, expected }) => {
    expect(limitInsets({ top: 200, bottom: 250 }, mapHeight)).toEqual(expected);
  },
);
