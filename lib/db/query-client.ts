import { QueryClient } from '@tanstack/react-query';

import type { Database, Topic } from './database';

export function createQueryKey(topic: Topic, ...parts: string[]): string[] {
  return [topic, ...parts];
}

/** A query stays fresh until a write marks its topic as changed. */
export function createQueryClient(database: Database): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });

  database.watchChanges((topic) => {
    const filters = { queryKey: createQueryKey(topic) };

    // Invalidation alone does not restart a first fetch, whose stale result would count as fresh.
    void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
  });

  return queryClient;
}
