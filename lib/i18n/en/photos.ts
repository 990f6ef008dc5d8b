import type { es } from '../es';

export const photos: typeof es.photos = {
  title: 'Photos',
  count: '%{photoCount} of %{maximum}',
  tag: 'Photo type',
  take: 'Take photos',
  takePhoto: 'Take photo',
  takePhotos: 'Take photos',
  viewAll: 'View all',
  openNumbered: 'View photo %{number}: %{tag}',
  delete: 'Delete photo',
  deleteNumbered: 'Delete photo %{number}',
  cameraDenied: 'Aldaba does not have permission to use the camera.',
  allowCamera: 'Allow the camera',
  limitReached: 'You have %{maximum} photos. Delete one to take another.',
  recovered: 'Your last photo was recovered',
  empty: {
    title: 'No photos yet',
    message: 'Choose what you are photographing below, then take the first one.',
  },
  deleteSheet: {
    title: 'Delete the photo?',
    message: 'It has not been synced, so you cannot get it back.',
    confirm: 'Delete',
  },
  viewer: {
    title: 'Photo',
    offline: { title: 'No connection', message: 'This photo will load when you have a signal.' },
    failed: { title: 'Could not load the photo', message: 'Check your signal and try again.' },
    missing: { title: 'Photo not available', message: 'It is no longer on this phone.' },
  },
};
