import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { ScreenContent } from './Screen';
import { Skeleton } from './Skeleton';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, or its loading or error state while it has none. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }

  if (query.isError) {
    return (
      <ScreenContent>
        <ErrorState onRetry={() => void query.refetch()} />
      </ScreenContent>
    );
  }

  return <Skeleton />;
}
