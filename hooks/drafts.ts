import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/context/session';
import { getDraft, listEarlierDrafts } from '@/lib/db/drafts';
import { createQueryKey } from '@/lib/db/query-client';

export function useDraftQuery(visitId: string) {
  const { database } = useSession();

  return useQuery({
    queryKey: createQueryKey('drafts', visitId),
    queryFn: () => getDraft(database, visitId),
    // A form takes its initial values from the first result, which must not be a cached one.
    gcTime: 0,
  });
}

export function useEarlierDraftsQuery(today: string) {
  const { database } = useSession();

  return useQuery({
    queryKey: createQueryKey('routes', 'earlierDrafts', today),
    queryFn: () => listEarlierDrafts(database, today),
  });
}
