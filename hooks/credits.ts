import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/context/session';
import { getCreditDetail, listProducts } from '@/lib/db/credits';
import { createQueryKey } from '@/lib/db/query-client';

export function useCreditDetailQuery(visitId: string) {
  const { database } = useSession();

  return useQuery({
    queryKey: createQueryKey('credits', 'visit', visitId),
    queryFn: () => getCreditDetail(database, visitId),
  });
}

/** The active products of every client. */
export function useProductsQuery() {
  const { database } = useSession();

  return useQuery({
    queryKey: createQueryKey('routes', 'products'),
    queryFn: () => listProducts(database),
  });
}
