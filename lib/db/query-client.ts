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
    void queryClient.invalidateQueries({ queryKey: createQueryKey(topic) });
  });

  return queryClient;
}
