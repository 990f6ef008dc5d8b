import { z } from 'zod';

import type { Procedure, ProcedureOutcome } from '@/lib/api/generated';

import { getDaysBetween } from './dates';
import { parseAmount } from './money';

export const MAX_CONTACT_PERSON_LENGTH = 120;
export const MIN_NOTES_LENGTH = 10;
export const MAX_NOTES_LENGTH = 1000;
export const MIN_PROMISE_DAYS = 1;
export const MAX_PROMISE_DAYS = 30;
export const MAX_PHOTO_COUNT = 10;

/** The procedure form as the user typed it. */
export interface ProcedureForm {
  outcome: ProcedureOutcome | null;
  contactPerson: string;
  notes: string;
  promiseAmount: string;
  promiseDate: string | null;
}

export const EMPTY_PROCEDURE_FORM: ProcedureForm = {
  outcome: null,
  contactPerson: '',
  notes: '',
  promiseAmount: '',
  promiseDate: null,
};

export type ProcedureFields = Pick<
  Procedure,
  'outcome' | 'contactPerson' | 'notes' | 'promiseCents' | 'promiseDate'
>;

const errorsSchema = z
  .object({
    outcome: z.enum(['required']),
    contactPerson: z.enum(['too_long']),
    notes: z.enum(['too_short', 'too_long']),
    promiseAmount: z.enum([
      'required',
      'invalid',
      'ambiguous',
      'too_large',
      'not_positive',
      'exceeds_balance',
    ]),
    promiseDate: z.enum(['required', 'out_of_range']),
  })
  .partial();

export type ProcedureErrors = z.infer<typeof errorsSchema>;

interface PromiseLimits {
  balanceCents: number;
  today: string;
}

export function areNotesRequired(outcome: ProcedureOutcome | null): boolean {
  return outcome === 'refused' || outcome === 'wrong_address';
}

function createPromiseAmountSchema(balanceCents: number) {
  return z
    .string()
    .transform((text, context) => {
      const { cents, error } = parseAmount(text);

      if (error !== null) {
        context.addIssue(error);
        return z.NEVER;
      }

      return cents;
    })
    .pipe(z.number().positive('not_positive').max(balanceCents, 'exceeds_balance'));
}

function createPromiseDateSchema(today: string) {
  return z.string('required').refine((date) => {
    const dayCount = getDaysBetween(today, date);

    return dayCount >= MIN_PROMISE_DAYS && dayCount <= MAX_PROMISE_DAYS;
  }, 'out_of_range');
}

function createFormSchema(outcome: ProcedureOutcome, { balanceCents, today }: PromiseLimits) {
  const isPromise = outcome === 'promise';
  const minNotesLength = areNotesRequired(outcome) ? MIN_NOTES_LENGTH : 0;
  // The form keeps a typed promise when the user selects another outcome.
  const ignoredField = z.unknown().transform(() => null);

  return z.object({
    contactPerson: z.string().trim().max(MAX_CONTACT_PERSON_LENGTH, 'too_long'),
    notes: z.string().trim().min(minNotesLength, 'too_short').max(MAX_NOTES_LENGTH, 'too_long'),
    promiseAmount: isPromise ? createPromiseAmountSchema(balanceCents) : ignoredField,
    promiseDate: isPromise ? createPromiseDateSchema(today) : ignoredField,
  });
}

/** `fields` is null when `errors` has an entry. */
export function validateProcedure(
  form: ProcedureForm,
  limits: PromiseLimits,
): { fields: ProcedureFields | null; errors: ProcedureErrors } {
  if (form.outcome === null) {
    return { fields: null, errors: { outcome: 'required' } };
  }

  const { data, error } = createFormSchema(form.outcome, limits).safeParse(form);

  if (error) {
    const entries = error.issues.map((issue) => [issue.path[0], issue.message]);

    return { fields: null, errors: errorsSchema.parse(Object.fromEntries(entries)) };
  }

  const fields = {
    outcome: form.outcome,
    contactPerson: data.contactPerson || null,
    notes: data.notes,
    promiseCents: data.promiseAmount,
    promiseDate: data.promiseDate,
  };

  return { fields, errors: {} };
}
