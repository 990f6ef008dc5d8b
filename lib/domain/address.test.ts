import { splitAddress } from './address';

it.each([
  { street: 'Zempoala 214, Narvarte', locality: 'Benito Juárez, CDMX, 03020' },
  { street: 'Uxmal 87, int. 4, Narvarte', locality: 'Benito Juárez, CDMX, C.P. 03020' },
])('separates $street from $locality', ({ street, locality }) => {
  expect(splitAddress(`${street}, ${locality}`)).toEqual({ street, locality });
});

it.each([
  'Domicilio conocido',
  'Zempoala 214, Narvarte, CDMX, 03020',
  'Mz. 12, Lt. 7, Santa Úrsula, Coyoacán, portón verde',
])('keeps "%s" whole', (addressText) => {
  expect(splitAddress(addressText)).toEqual({ street: addressText });
});
