import type { es } from '../es';

export const common: typeof es.common = {
  back: 'Back',
  cancel: 'Cancel',
  chooseDate: 'Choose',
  clearSearch: 'Clear search',
  close: 'Close',
  loading: 'Loading',
  openSettings: 'Open settings',
  retry: 'Retry',
  search: 'Search',
  today: 'Today',
  yesterday: 'Yesterday',
  dateFormats: {
    full: 'MMM D, YYYY',
    long: 'MMMM D, YYYY',
    dayMonth: 'MMM D',
    weekdayShort: 'ddd, MMM D',
    weekdayLong: 'dddd, MMMM D',
  },
  error: {
    title: 'Something went wrong',
    message: 'What you already saved is still on this phone. Try again.',
  },
  saveError: {
    storageFull: 'Not saved: the phone is out of storage. Free some space and try again.',
    unknown: 'Could not save. Try again.',
  },
};
