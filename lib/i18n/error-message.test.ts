import { ApiRequestError } from '@/lib/api/api-error';

import { getErrorMessage } from './error-message';
import { translators } from './translator';

const { t } = translators.es;

it('translates a known code', () => {
  expect(
    getErrorMessage(new ApiRequestError('rejected', 'Route is closed', 'route_closed'), t),
  ).toBe('La ruta ya está cerrada.');
});

it('shows the server’s message for an unknown code', () => {
  expect(
    getErrorMessage(new ApiRequestError('rejected', 'Credit is frozen', 'credit_frozen'), t),
  ).toBe('Credit is frozen');
});

it('describes a failure without a code by its kind', () => {
  expect(getErrorMessage(new ApiRequestError('unreachable', 'Network Error'), t)).toMatch(
    'No hay conexión',
  );
});

it('says that the phone is out of storage', () => {
  expect(getErrorMessage(new Error('database or disk is full'), t)).toMatch('no tiene espacio');
});
