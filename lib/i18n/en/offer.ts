import type { es } from '../es';

export const offer: typeof es.offer = {
  title: 'Offer solution',
  debt: 'Past\u00A0due\u00A0%{pastDue} · Balance\u00A0%{balance}',
  capacity: 'Monthly capacity',
  showOptions: 'Show options',
  eligibleProducts: 'Eligible products',
  term: { one: 'in a single payment', other: 'a month, for %{count} months' },
  nothingToPay: 'with nothing to pay',
  total: 'Total to pay',
  discount: 'Discount',
  lastPayment: 'The last payment is %{amount}.',
  covers: 'Covers',
  coverage: {
    payment_plan: 'Past due',
    restructure: 'Full balance',
    settlement_discount: 'Full balance',
  },
  appliedAsRestructure:
    'At this amount, the past due falls outside the plan’s term range. It applies as a restructure of the full balance.',
  exceedsCapacity:
    'The product’s maximum term puts the payment %{excess} above the monthly capacity.',
  otherAmount: {
    title: 'At another amount',
    qualifiesAt: 'Qualifies at %{amount} a month',
    neverQualifies: 'Qualifies at no amount: the payment is below the %{minimum} minimum',
  },
  response: 'Borrower’s response',
  selectProduct: 'Select a product',
  save: 'Save response',
  continueToAgreement: 'Continue to agreement',
  recordNoSolution: 'Record no solution',
  saved: 'Response saved',
  savedWithoutGps: 'Response saved with no GPS',
  empty: {
    noCapacity: {
      title: 'Start with the amount',
      message: 'Enter what the borrower can pay each month to see the products they can afford.',
    },
    noEligibleProduct: {
      title: 'No eligible product',
      message: 'Try another amount, or record that there was no solution.',
    },
    noCatalogue: {
      title: 'No products for this credit',
      message:
        'Products arrive with the route download. You can enter the amount and record no solution.',
    },
    noBalance: {
      title: 'This credit has no balance',
      message: 'There is nothing to settle or restructure. Record the visit with a procedure.',
    },
  },
  leave: {
    title: 'Leave without saving?',
    message: 'What you entered for this offer will be lost.',
    discard: 'Discard offer',
  },
};
