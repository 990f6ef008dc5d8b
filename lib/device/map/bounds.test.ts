import { computeMapBounds } from './bounds';

it('spans every point', () => {
  const bounds = computeMapBounds([
    { lat: 19, lng: -100 },
    { lat: 20, lng: -98 },
  ]);

  expect(bounds).toEqual({ center: { lat: 19.5, lng: -99 }, latSpan: 1, lngSpan: 2 });
});

it('keeps a few blocks in view around a single point', () => {
  expect(computeMapBounds([{ lat: 19, lng: -99 }])).toMatchObject({
    latSpan: 0.002,
    lngSpan: 0.002,
  });
});

it('shows Mexico when there are no points', () => {
  expect(computeMapBounds([]).center).toEqual({ lat: 23.6, lng: -101.95 });
});
