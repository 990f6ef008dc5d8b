import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

interface TaskQueryProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** `QueryContent` for `children` that render a whole screen, with its header. */
export function TaskQuery<Data>({ title, query, children }: TaskQueryProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }

  return (
    <Screen>
      <StackHeader title={title} leaveAction="close" />
      <QueryContent query={query}>{children}</QueryContent>
    </Screen>
  );
}
