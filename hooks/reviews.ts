import { useMutation, useQuery } from '@tanstack/react-query';

import { useSession } from '@/context/session';
import { getProcedureDetail } from '@/lib/db/procedure-detail';
import { createQueryKey } from '@/lib/db/query-client';
import { getReviewList, storeReview } from '@/lib/db/reviews';
import type { ReviewStatus } from '@/lib/db/schema';
import { downloadReviewList, downloadReviewPage } from '@/lib/sync/team-download';

import { useRefresh } from './refresh';
import { useSaveMutation } from './save-mutation';

export function useReviewListQuery(status: ReviewStatus) {
  const { database } = useSession();

  return useQuery({
    queryKey: createQueryKey('cachedResponses', 'reviews', status),
    queryFn: () => getReviewList(database, status),
  });
}

export function useReviewListRefresh(status: ReviewStatus) {
  return useRefresh({
    key: ['reviews', status],
    download: (context) => downloadReviewList(context, status),
  });
}

export function useDownloadReviewPageMutation(status: ReviewStatus) {
  const session = useSession();

  return useMutation({
    mutationFn: (cursor: string) => downloadReviewPage(session, status, cursor),
  });
}

export function useProcedureDetailQuery(procedureId: string) {
  const { database } = useSession();

  return useQuery({
    queryKey: createQueryKey('credits', 'procedureDetail', procedureId),
    queryFn: () => getProcedureDetail(database, procedureId),
  });
}

export function useReviewProcedureMutation() {
  const { api, database } = useSession();

  return useSaveMutation(async (procedureId: string) => {
    await storeReview(database, await api.reviewProcedure(procedureId));
  });
}
