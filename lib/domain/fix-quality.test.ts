import { isFixRecent, isSignalWeak } from './fix-quality';

it.each([
  { ageMs: 29_999, expected: true },
  { ageMs: 30_000, expected: false },
])('isFixRecent is $expected at an age of $ageMs ms', ({ ageMs, expected }) => {
  expect(isFixRecent({ timestampMs: 1000 }, 1000 + ageMs)).toBe(expected);
});

it.each([
  { accuracyM: null, expected: false },
  { accuracyM: 50.4, expected: false },
  { accuracyM: 51, expected: true },
])('isSignalWeak is $expected at an accuracy of $accuracyM m', ({ accuracyM, expected }) => {
  expect(isSignalWeak(accuracyM)).toBe(expected);
});
