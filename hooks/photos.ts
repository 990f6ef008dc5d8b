import { useQuery } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';

import { useSession } from '@/context/session';
import type { PhotoSize } from '@/lib/api/client';
import { deletePhoto, getPhoto } from '@/lib/db/photos';
import { createQueryKey } from '@/lib/db/query-client';

import { useSaveMutation } from './save-mutation';

/** A stored photo, or one from an API response. */
export interface PhotoReference {
  fileName?: string | null;
  remoteUrl: string | null;
}

export function usePhotoQuery(photoId: string) {
  const { database } = useSession();

  return useQuery({
    queryKey: createQueryKey('credits', 'photo', photoId),
    queryFn: () => getPhoto(database, photoId),
  });
}

/** The local file if there is one, and otherwise the server's copy. */
export function usePhotoSource(
  { fileName, remoteUrl }: PhotoReference,
  size: PhotoSize,
): ImageSource | null {
  const { api, photoFiles } = useSession();

  if (fileName) {
    return { uri: photoFiles.getFileUri(fileName) };
  }

  return remoteUrl === null ? null : api.getPhotoSource(remoteUrl, size);
}

export function useDeletePhotoMutation() {
  const session = useSession();

  return useSaveMutation((photoId: string) => deletePhoto(session, photoId));
}
