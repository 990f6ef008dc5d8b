import { matchesSearch } from './visit-search';

const VISIT = {
  borrower: { fullName: 'Ramón Ibáñez Ortega', addressText: 'Bolívar 903, Álamos' },
  credit: { id: '0051907' },
};

it.each(['', '  ', 'ramon', 'IBANEZ', 'Órtega', 'ortega ramón', 'ibañez, alamos', '51907'])(
  'matches "%s"',
  (searchText) => {
    expect(matchesSearch(VISIT, searchText)).toBe(true);
  },
);

it.each(['lucia', 'ramon narvarte', '.*'])('does not match "%s"', (searchText) => {
  expect(matchesSearch(VISIT, searchText)).toBe(false);
});
