import type { es } from '../es';

export const supervisor: typeof es.supervisor = {
  refresh: {
    updatedAt: 'Updated · %{dateTime}',
    offline: 'No connection.',
    failed: 'Could not refresh.',
    neverLoaded: {
      title: 'No connection',
      message: 'This information is not on your phone yet. It will load when the signal returns.',
    },
    errorTitle: 'Could not load',
  },
  team: {
    title: 'My team',
    chooseDate: 'Choose a date',
    promised: 'Promised',
    flagged: 'To review',
    collectors: 'Collectors',
    empty: {
      title: 'No collectors yet',
      message: 'They will appear here when head office assigns them to your team.',
    },
  },
  collector: {
    progress: { one: '%{visitedCount} of 1 visit', other: '%{visitedCount} of %{count} visits' },
    activity: {
      now: 'Last procedure just now',
      minutesAgo: 'Last procedure %{minuteCount}\u00A0min ago',
      atTime: 'Last procedure: %{time}',
      noneToday: 'No procedures today',
      none: 'No procedures that day',
    },
    flagged: '%{flaggedCount} to review',
    notDownloaded: 'Route not downloaded yet',
    neverDownloaded: 'Route never downloaded',
    closed: 'Route closed',
    noRoute: 'No route assigned',
    inactive: 'Account disabled',
  },
  route: {
    title: 'Route',
    showMap: 'Show on the map',
    showList: 'Show as a list',
    notDownloaded: 'This route is not on the collector’s phone yet.',
    notAssigned: {
      title: 'No route assigned',
      message: 'There are no visits on this date. Any that are assigned will appear here.',
    },
    otherTeam: {
      title: 'Not on your team',
      message: 'You can only see the routes of the collectors you supervise.',
    },
  },
  reassign: {
    action: 'Reassign',
    actionNamed: 'Reassign visit: %{name}',
    title: 'Reassign visit',
    colleagues: 'Collector who will make the visit',
    pendingCount: { one: '1 pending', other: '%{count} pending' },
    notDownloaded: 'route not downloaded',
    choose: 'Choose a collector',
    confirm: 'Reassign to %{name}',
    done: 'Visit reassigned to %{name}',
    dismiss: 'Got it',
    needsConnection: 'You need a connection to reassign.',
    noColleagues: 'There is no other collector on your team to take it.',
  },
  review: {
    title: 'Review',
    overline: 'Flagged procedures',
    filters: { label: 'Filter procedures', pending: 'To review', reviewed: 'Reviewed' },
    showMore: 'Show more',
    reviewedBy: 'Reviewed by %{name} · %{dateTime}',
    confirm: 'Mark as reviewed',
    done: 'Procedure reviewed',
    needsConnection: 'You need a connection to mark it as reviewed.',
    otherTeam: 'The supervisor of %{name} reviews it.',
    empty: {
      pending: {
        title: 'Nothing to review',
        message: 'Procedures with a flag, such as off-site or no GPS, arrive here.',
      },
      expired: {
        title: 'Only older procedures',
        message: 'Those from more than 7 days ago are not kept on the phone. Connect to see them.',
      },
      reviewed: {
        title: 'Nothing reviewed yet',
        message: 'Each procedure that you mark moves here, with your name and the time.',
      },
    },
  },
  procedure: {
    title: 'Procedure',
    credit: 'Credit %{creditId}',
    accuracy: 'GPS accuracy',
    distance: 'Distance to the address',
    recordedAt: 'Recorded',
    receivedAt: 'Received',
    recordedPin: 'Recorded here',
    addressPin: 'Registered address',
    flags: {
      off_site: 'Off-site: recorded %{distance} from the address.',
      no_gps: 'No GPS: saved without a location, so where it was recorded is unknown.',
      promise_exceeds_balance:
        'Promise exceeds balance: the amount is more than was owed when it was received.',
      outside_contact_hours:
        'Outside contact hours: visits are allowed from %{start} to %{end}, collector’s local time.',
      mock_location:
        'Mock location: the phone reported that it came from another app, not the GPS.',
    },
    notFound: {
      title: 'This procedure is not on your phone',
      message: 'Look for it in Review or in the history of its credit.',
    },
  },
};
