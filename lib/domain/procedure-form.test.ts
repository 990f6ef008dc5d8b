import { getLocalDate } from './dates';
import { EMPTY_PROCEDURE_FORM, validateProcedure, type ProcedureForm } from './procedure-form';

const LIMITS = { balanceCents: 1_000_000, today: '2027-01-08' };

function buildForm(overrides: Partial<ProcedureForm>): ProcedureForm {
  return {
    ...EMPTY_PROCEDURE_FORM,
    outcome: 'promise',
    promiseAmount: '500',
    promiseDate: '2027-01-15',
    ...overrides,
  };
}

it('returns trimmed fields with the amount in centavos', () => {
  const form = buildForm({ contactPerson: ' ', notes: ' Pagará. ', promiseAmount: '$1,500.50' });

  expect(validateProcedure(form, LIMITS).fields).toEqual({
    outcome: 'promise',
    contactPerson: null,
    notes: 'Pagará.',
    promiseCents: 150_050,
    promiseDate: '2027-01-15',
  });
});

it('requires an outcome', () => {
  expect(validateProcedure(EMPTY_PROCEDURE_FORM, LIMITS)).toEqual({
    fields: null,
    errors: { outcome: 'required' },
  });
});

it('drops a typed promise when the outcome is another', () => {
  const form = buildForm({ outcome: 'absent', promiseAmount: 'abc' });

  expect(validateProcedure(form, LIMITS).fields).toMatchObject({
    promiseCents: null,
    promiseDate: null,
  });
});

it('reports the errors of all fields together', () => {
  const form = buildForm({ contactPerson: 'a'.repeat(121), promiseAmount: '', promiseDate: null });

  expect(validateProcedure(form, LIMITS).errors).toEqual({
    contactPerson: 'too_long',
    promiseAmount: 'required',
    promiseDate: 'required',
  });
});

it.each([
  ['0', 'not_positive'],
  ['0.01', undefined],
  ['10,000.00', undefined],
  ['10,000.01', 'exceeds_balance'],
  ['1.500', 'ambiguous'],
  ['mil', 'invalid'],
  ['1000000000', 'too_large'],
])(
  'gives a promise of %s on a balance of $10,000.00 the error %s',
  (promiseAmount, expectedError) => {
    expect(validateProcedure(buildForm({ promiseAmount }), LIMITS).errors.promiseAmount).toBe(
      expectedError,
    );
  },
);

it.each([
  ['America/Tijuana', '2027-01-08T23:30:00-08:00', '2027-01-08', 'out_of_range'],
  ['America/Tijuana', '2027-01-08T23:30:00-08:00', '2027-01-09', undefined],
  ['America/Tijuana', '2027-01-08T23:30:00-08:00', '2027-02-07', undefined],
  ['America/Tijuana', '2027-01-08T23:30:00-08:00', '2027-02-08', 'out_of_range'],
  ['America/Cancun', '2027-01-09T00:30:00-05:00', '2027-01-09', 'out_of_range'],
  ['America/Cancun', '2027-01-09T00:30:00-05:00', '2027-01-10', undefined],
  ['America/Cancun', '2027-01-09T00:30:00-05:00', '2027-02-08', undefined],
  ['America/Cancun', '2027-01-09T00:30:00-05:00', '2027-02-09', 'out_of_range'],
])(
  'in %s at %s, gives a promise for %s the error %s',
  (timeZone, now, promiseDate, expectedError) => {
    const limits = { ...LIMITS, today: getLocalDate(now, timeZone) };

    expect(validateProcedure(buildForm({ promiseDate }), limits).errors.promiseDate).toBe(
      expectedError,
    );
  },
);

it.each([
  ['refused', 9, 'too_short'],
  ['refused', 10, undefined],
  ['wrong_address', 9, 'too_short'],
  ['absent', 0, undefined],
  ['absent', 1000, undefined],
  ['absent', 1001, 'too_long'],
] as const)(
  'gives %s with notes of %i characters the error %s',
  (outcome, length, expectedError) => {
    const form = buildForm({ outcome, notes: ` ${'a'.repeat(length)} ` });

    expect(validateProcedure(form, LIMITS).errors.notes).toBe(expectedError);
  },
);
