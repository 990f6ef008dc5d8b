import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useCreditDetailQuery } from '@/hooks/credits';
import type { CreditDetail } from '@/lib/db/credits';

import { TaskQuery } from './TaskQuery';
import { VisitUnavailableScreen } from './VisitUnavailableScreen';

interface VisitTaskProps {
  title: string;
  children: (detail: CreditDetail) => ReactNode;
}

/** Loads the visit of the `id` route parameter for the screen that `children` renders. */
export function VisitTask({ title, children }: VisitTaskProps) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const detailQuery = useCreditDetailQuery(id);

  // A deep link can change `id` in place, and a form must not carry over to another visit.
  return (
    <TaskQuery key={id} title={title} query={detailQuery}>
      {(detail) =>
        detail ? children(detail) : <VisitUnavailableScreen title={title} reason="missing" />
      }
    </TaskQuery>
  );
}
