import { useRouter } from 'expo-router';

import type { Photo } from '@/lib/api/generated';

/** The link carries the caption, because a photo from an API response has no row on this phone. */
export function useOpenPhoto() {
  const router = useRouter();

  return ({ id, tag, takenAt }: Pick<Photo, 'id' | 'tag' | 'takenAt'>) =>
    router.navigate({ pathname: '/photo/[id]', params: { id, tag, takenAt } });
}
