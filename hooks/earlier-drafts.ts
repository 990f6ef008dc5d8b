import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/context/session';
import { listEarlierDrafts } from '@/lib/db/earlier-drafts';
import { createQueryKey } from '@/lib/db/query-client';

export function useEarlierDraftsQuery(today: string) {
  const { database } = useSession();

  return useQuery({
    queryKey: createQueryKey('routes', 'earlierDrafts', today),
    queryFn: () => listEarlierDrafts(database, today),
  });
}
