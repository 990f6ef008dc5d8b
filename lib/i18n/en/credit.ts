import type { es } from '../es';

export const credit: typeof es.credit = {
  title: 'Credit',
  subtitle: 'Credit %{creditId} · %{clientName}',
  tabs: {
    label: 'Credit sections',
    info: 'Info',
    account: 'Account',
    history: 'History',
    guarantees: 'Guarantees',
  },
  actions: {
    locateBorrower: 'Locate borrower',
    offerSolution: 'Offer solution',
    newProcedure: 'New procedure',
    continueDraft: 'Continue draft',
  },
  reassigned: 'This visit was reassigned to another collector and is read-only.',
  notFound: {
    title: 'This visit is not on your phone',
    message: 'Its route may not be downloaded, or its data may have been erased.',
  },
  location: {
    distance: '%{distance} from the address',
    captured: 'Location saved on %{date}',
    registered: 'Has registered coordinates',
    missing: 'No coordinates',
  },
  info: {
    creditNumber: 'Credit number',
    product: 'Product',
    originatedOn: 'Origination date',
    originalAmount: 'Original amount',
    client: 'Client',
    borrower: 'Borrower',
    phone: 'Phone',
    noPhone: 'No phone',
  },
  agreement: { message: 'Accepted an agreement on %{date}.', open: 'Open' },
  account: {
    balanceAsOf: 'Balance as of %{date}',
    pastDue: 'Past due',
    daysPastDue: 'Overdue by',
    dayCount: { one: '1 day', other: '%{count} days' },
    paidOn: 'Paid %{date}',
    lastPayment: 'Last payment',
    noRecord: 'No record',
    statement: 'Statement',
    empty: { title: 'No statement lines', message: 'The client has not sent the statement.' },
  },
  history: {
    self: 'You',
    contactPerson: 'Contact person: %{name}',
    promise: '%{amount} by %{date}',
    unsyncedPhotos: { one: '1 photo to sync', other: '%{count} photos to sync' },
    empty: {
      title: 'No procedures yet',
      message: 'Each procedure of this credit will appear here.',
    },
  },
  offer: {
    title: 'Offer',
    capacity: 'Capacity: %{amount} a month',
    payments: { one: '1 payment of %{amount}', other: '%{count} monthly payments of %{amount}' },
    total: '%{kind} · total %{amount}',
    openAgreement: 'View agreement',
  },
  guarantees: {
    locate: 'Locate guarantee',
    locateNamed: 'Locate guarantee: %{description}',
    empty: { title: 'No guarantees', message: 'This credit has no registered guarantees.' },
  },
  promise: {
    upcoming: { label: 'Upcoming promise', message: 'Promised to pay %{amount} on %{date}.' },
    due_today: { label: 'Promise today', message: 'Promised to pay %{amount} today.' },
    kept: { label: 'Promise kept', message: 'Kept the promise of %{amount} by %{date}.' },
    partly_kept: {
      label: 'Promise partly kept',
      message: 'Paid %{paid} of the %{amount} promised by %{date}.',
    },
    broken: {
      label: 'Promise broken',
      message: 'Did not keep the promise of %{amount} by %{date}.',
    },
    unconfirmed: {
      label: 'Promise unconfirmed',
      message:
        'Promised to pay %{amount} on %{date}. The balance is older than that date, so the payment is not known yet.',
    },
    dueOn: 'Promise %{date}',
    paidSoFar: 'Has paid %{paid} so far.',
  },
};
