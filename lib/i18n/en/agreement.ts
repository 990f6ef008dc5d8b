import type { es } from '../es';

export const agreement: typeof es.agreement = {
  title: 'Agreement',
  firstPayment: {
    label: 'First payment',
    window: 'Between today and %{lastDate}',
    outOfRange: 'The first payment must be between today and %{lastDate}.',
  },
  schedule: {
    title: 'Payment schedule',
    period: '%{firstDate} to %{lastDate}',
    monthlyAmount: '%{amount} a month',
    showAll: 'Show all %{count} payments',
  },
  conditions:
    'Subject to the creditor’s confirmation. Every payment goes directly to the creditor, never to the collector.',
  signature: {
    title: 'Borrower’s signature',
    sign: 'Sign on screen',
    edit: 'Edit signature',
    statement: {
      one: 'I agree to pay %{total} in a single payment.',
      other: 'I agree to pay %{total} in %{count} monthly payments.',
    },
    pad: 'Signature area',
    hint: 'Sign here with a finger',
    full: 'No more strokes fit. Clear to start again.',
    clear: 'Clear',
    done: 'Done',
    unsigned: 'Saved without a signature. The borrower can sign the printed copy.',
  },
  discardSignature: {
    title: 'Clear the signature?',
    message: 'The borrower signed these terms. If you change them, they will need to sign again.',
    confirm: 'Clear signature and change',
  },
  save: 'Save signed agreement',
  saveUnsigned: 'Save without signature',
  details: {
    title: 'Agreement details',
    reference: 'Reference',
    date: 'Date',
    creditor: 'Creditor',
    collector: 'Collector',
  },
  share: 'Share PDF',
  print: 'Print',
  documentError: 'The document could not be prepared. Try again.',
  notFound: {
    title: 'Agreement not available',
    message: 'Its data is not on this phone. Download this credit’s route to see it.',
  },
};
