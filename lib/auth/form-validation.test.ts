import { validatePasswordChange } from './form-validation';

const VALID_VALUES = {
  currentPassword: 'old-password',
  newPassword: 'new-password',
  confirmation: 'new-password',
};

it.each([
  { length: 9, expected: 'invalid_length' },
  { length: 10, expected: undefined },
  { length: 128, expected: undefined },
  { length: 129, expected: 'invalid_length' },
])('returns $expected for a new password of $length characters', ({ length, expected }) => {
  const errors = validatePasswordChange({ ...VALID_VALUES, newPassword: 'a'.repeat(length) });

  expect(errors.newPassword).toBe(expected);
});

it.each([
  [{ currentPassword: '' }, { currentPassword: 'required' }],
  [{ currentPassword: 'new-password' }, { newPassword: 'unchanged' }],
  [{ confirmation: 'new-passwort' }, { confirmation: 'mismatch' }],
])('rejects %j with %j', (overrides, expected) => {
  expect(validatePasswordChange({ ...VALID_VALUES, ...overrides })).toEqual(expected);
});
