import type { es } from '../es';

export const procedure: typeof es.procedure = {
  title: 'New procedure',
  outcome: 'Outcome',
  promiseAmount: 'Promise amount',
  promiseDate: 'Payment date',
  promiseWindow: 'Between %{firstDate} and %{lastDate}',
  contactPerson: 'Contact person',
  notes: 'Notes',
  notesRequired: 'Notes (required)',
  save: 'Save procedure',
  saved: 'Procedure saved',
  savedWithoutGps: 'Procedure saved with no GPS',
  draftRestored: 'Your draft was restored. It still needs saving.',
  errors: {
    outcome: 'Choose the outcome of the visit.',
    tooLong: 'Use at most %{maximum} characters.',
    notesTooShort: 'Describe what happened, in at least %{minimum} characters.',
    exceedsBalance: 'Amount exceeds balance of %{balance}.',
    promiseDate: {
      required: 'Choose the payment date.',
      out_of_range: 'The date must be between %{firstDate} and %{lastDate}.',
    },
  },
  amountErrors: {
    required: 'Enter the amount.',
    invalid: 'Enter the amount in digits with up to two decimals, such as 1,500.50.',
    ambiguous: 'Use the point only for centavos, as in 1,500.50.',
    too_large: 'The amount cannot be more than %{maximum}.',
    not_positive: 'The amount must be more than zero.',
  },
  warnings: {
    offSite: 'You are %{distance} from the address. The procedure will be marked off-site.',
    mockLocation: 'The phone is using a mock location. The procedure will be flagged for review.',
    outsideContactHours:
      'It is outside contact hours, %{start} to %{end}. The procedure will be flagged for review.',
  },
  leave: {
    title: 'Leave without saving?',
    message: 'The procedure counts only once you save it. Discarding deletes it with its photos.',
    keepEditing: 'Keep editing',
    keepDraft: 'Keep draft',
    discard: 'Discard procedure',
  },
  unavailable: {
    missing: { title: 'Visit not available', message: 'It is not in any route on this phone.' },
    missing_guarantee: {
      title: 'Guarantee not available',
      message: 'It is no longer part of this credit.',
    },
    closed: {
      title: 'The route is closed',
      message: 'You can view the credit, but you can no longer record anything for this visit.',
    },
    reassigned: {
      title: 'The visit was reassigned',
      message: 'It now belongs to another collector. You can only view the credit.',
    },
  },
  lateDraft: {
    closed: 'The route is closed, but you can save this procedure because you had started it.',
    reassigned:
      'The visit was reassigned, but you can save this procedure because you had started it.',
  },
};
