import type { es } from '../es';

export const route: typeof es.route = {
  title: 'My route',
  download: 'Download route',
  updated: 'Route updated',
  closed: 'This route is closed and read-only.',
  notDownloaded: {
    title: 'No route downloaded for today',
    message: 'Download it while you have signal. Then you can work offline all day.',
  },
  notAssigned: {
    title: 'No route assigned for today',
    message: 'If you expected one, tell your supervisor and try again.',
  },
  syncFirst: {
    title: 'Sync first',
    message:
      'Some procedures of this route have not reached the system yet. Once they sync, you can download it again.',
    confirm: 'Sync and download',
    openQueue: 'Open Sync Queue',
    stillBlocked: 'Some procedures are still unsynced. They remain saved on this phone.',
  },
  summary: {
    assigned: { one: 'of 1 visit', other: 'of %{count} visits' },
    progress: 'Visit progress',
    promised: 'Promised today',
    promises: 'Promises',
    agreements: 'Agreements',
  },
  notice: {
    reassigned: {
      one: 'The visit to %{name} was reassigned to another collector.',
      other: '%{count} visits were reassigned to another collector.',
    },
    received: { one: 'You have a new visit: %{name}.', other: 'You have %{count} new visits.' },
    dismiss: 'Got it',
  },
  earlierDraft: { message: 'You left a draft from %{date}: %{name}.', open: 'Open' },
  filters: { label: 'Filter visits', pending: 'Pending', visited: 'Visited', all: 'All' },
  searchPlaceholder: 'Name, credit or address',
  empty: {
    pending: { title: 'No pending visits left', message: 'The finished ones are under Visited.' },
    visited: {
      title: 'No visits made yet',
      message: 'A visit moves here when its procedure is saved.',
    },
    all: { title: 'This route has no visits', message: 'Any that are assigned will appear here.' },
  },
  noResults: {
    title: 'No results',
    message: 'Try another name, credit number or address.',
    otherFilter: {
      one: '1 visit outside this filter matches.',
      other: '%{count} visits outside this filter match.',
    },
    showAll: 'Search all visits',
  },
  card: {
    distance: '%{distance}\u00A0away',
    daysPastDue: { one: '1 day past due', other: '%{count} days past due' },
    notPastDue: 'Not past due',
    draft: 'Draft',
    received: 'New',
  },
  sort: {
    title: 'Sort visits',
    subtitle: 'For the list and the map.',
    assigned: { title: 'As assigned', description: 'The original order' },
    shortest_path: {
      title: 'Shortest path from here',
      description: 'By straight-line distance',
    },
    most_overdue: { title: 'Most overdue', description: 'Most days past due first' },
    largest_balance: { title: 'Largest balance', description: 'Largest debts first' },
    needsLocation: 'Needs your location',
    locating: 'Finding your location…',
    saved: 'Shortest path: you save %{distance}.',
    nothingSaved: 'The assigned order was already the shortest path.',
  },
};
