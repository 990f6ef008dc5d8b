import { faker } from '@faker-js/faker/locale/base';

import type { GeoPoint } from '@/lib/domain/distance';

import type { Neighborhood } from './neighborhoods';

const METRES_PER_DEGREE = 111_195;
const STREET_SPACING_M = 180;
const METRES_PER_HOUSE_NUMBER = 9;
const MAX_HOUSE_NUMBER = 320;

export function offsetPoint({ lat, lng }: GeoPoint, northM: number, eastM: number): GeoPoint {
  const metresPerLngDegree = METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

  return {
    lat: Number((lat + northM / METRES_PER_DEGREE).toFixed(6)),
    lng: Number((lng + eastM / metresPerLngDegree).toFixed(6)),
  };
}

/** Places the streets side by side around the center, with house numbers rising southward. */
export function generateAddress(neighborhood: Neighborhood): {
  addressText: string;
  point: GeoPoint;
} {
  const { name, borough, postalCode, center, streets } = neighborhood;
  const street = faker.helpers.arrayElement(streets);
  const houseNumber = faker.number.int({ min: 3, max: MAX_HOUSE_NUMBER });
  const apartment = faker.helpers.maybe(() => `int. ${faker.number.int({ min: 1, max: 12 })}`, {
    probability: 0.25,
  });

  const addressParts = [`${street} ${houseNumber}`, apartment, name, borough, 'CDMX', postalCode];
  const northM = (MAX_HOUSE_NUMBER / 2 - houseNumber) * METRES_PER_HOUSE_NUMBER;
  const eastM = (streets.indexOf(street) - (streets.length - 1) / 2) * STREET_SPACING_M;

  return {
    addressText: addressParts.filter(Boolean).join(', '),
    point: offsetPoint(center, northM, eastM),
  };
}
