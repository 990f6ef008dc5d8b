import { getInitials } from './text';

it.each([
  { fullName: 'Mariana Robles Vega', expected: 'MR' },
  { fullName: 'María de los Ángeles Ruiz', expected: 'MÁ' },
  { fullName: ' óscar ', expected: 'Ó' },
])('abbreviates "$fullName" as $expected', ({ fullName, expected }) => {
  expect(getInitials(fullName)).toBe(expected);
});
