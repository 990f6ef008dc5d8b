import { LATITUDE, LONGITUDE } from '../cells/number-cells.js';
import { KEY } from '../cells/text-cells.js';
import type { ImportColumn } from '../import-definition.js';

export const OPTIONAL = { isOptional: true, emptyValue: null };

export const CREDIT_NUMBER_ALIASES = ['no_credito', 'num_credito', 'creditNumber'];

export const CREDIT_NUMBER_COLUMN: ImportColumn = {
  field: 'credit_id',
  header: 'numero_credito',
  aliases: CREDIT_NUMBER_ALIASES,
  type: KEY,
};

export function buildCoordinateColumns(latField: string, lngField: string): ImportColumn[] {
  return [
    {
      field: latField,
      header: 'latitud',
      aliases: ['lat', 'latitude'],
      type: LATITUDE,
      requiredWith: lngField,
      ...OPTIONAL,
    },
    {
      field: lngField,
      header: 'longitud',
      aliases: ['lng', 'longitude'],
      type: LONGITUDE,
      requiredWith: latField,
      ...OPTIONAL,
    },
  ];
}
