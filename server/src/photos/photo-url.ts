export function buildPhotoUrl(photoId: string): string {
  return `/photos/${photoId}`;
}
