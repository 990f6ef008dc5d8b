import type { es } from '../es';

export const sync: typeof es.sync = {
  title: 'Sync Queue',
  lastSync: 'Last sync · %{dateTime}',
  neverSynced: 'Not synced yet',
  sendNow: 'Sync now',
  stillOffline: 'Still no connection. Everything will sync when the signal returns.',
  retryAll: 'Retry all',
  retryItem: 'Retry: %{name}',
  failedBanner: {
    one: '1 item could not be synced.',
    other: '%{count} items could not be synced.',
  },
  badge: {
    upToDate: 'Up to date',
    pending: { one: '1 pending', other: '%{count} pending' },
    hint: 'Opens the Sync Queue',
  },
  summary: {
    upToDate: {
      title: 'All up to date',
      message: 'You have nothing to sync.',
    },
    offline: {
      title: { one: '1 pending · no connection', other: '%{count} pending · no connection' },
      message: 'Your work is saved on this phone.',
    },
    paused: {
      title: { one: '1 pending · paused', other: '%{count} pending · paused' },
      message: 'Your work is saved. Sign in to sync it.',
    },
    sending: {
      title: { one: 'Syncing 1 item', other: 'Syncing %{count} items' },
      message: 'You can carry on with your visits.',
    },
    waiting: {
      title: { one: '1 pending · waiting', other: '%{count} pending · waiting' },
      message: 'The server did not respond. Aldaba will try again.',
    },
    failed: {
      title: { one: '1 item not synced', other: '%{count} items not synced' },
      message: 'Your work is still saved on this phone.',
    },
  },
  sections: {
    failed: 'Needs your attention',
    pending: 'In the queue',
    pendingOffline: 'Syncs when the signal returns',
    synced: 'Synced today',
  },
  empty: {
    title: 'Nothing synced yet today',
    message:
      'Your procedures, photos and locations appear here. They sync on their own when there is signal.',
  },
  procedureTitle: 'Procedure: %{outcome}',
  photoTitle: {
    facade: 'Facade photo',
    surroundings: 'Surroundings photo',
    guarantee: 'Guarantee photo',
    document: 'Document photo',
  },
  photoUnavailable: '%{name}, unavailable',
  locationTitle: { borrower: 'Borrower location', guarantee: 'Guarantee location' },
  nextRetry: 'retry at %{time}',
  attemptsExhausted: 'The server did not respond after %{attemptCount} attempts.',
  discard: {
    action: 'Discard',
    actionForItem: 'Discard: %{name}',
    title: 'Discard this item?',
    confirm: 'Discard item',
    message: {
      procedure:
        'The procedure for %{borrowerName} and its photos will be deleted from this phone without reaching the system. This cannot be undone.',
      photo:
        'The photo from the visit to %{borrowerName} will be deleted from this phone without reaching the system. This cannot be undone.',
      location:
        'The location from the visit to %{borrowerName} will be deleted from this phone without reaching the system. This cannot be undone.',
    },
  },
};
