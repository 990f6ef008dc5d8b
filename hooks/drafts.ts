import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/context/session';
import { discardDraft, getDraft, saveDraft, type DraftUpdate } from '@/lib/db/drafts';
import { createQueryKey } from '@/lib/db/query-client';

import { useSaveMutation } from './save-mutation';

export function useDraftQuery(visitId: string) {
  const { database } = useSession();

  return useQuery({
    queryKey: createQueryKey('drafts', visitId),
    queryFn: () => getDraft(database, visitId),
    // A form takes its initial values from the first result, which must not be a cached one.
    gcTime: 0,
  });
}

export function useSaveDraftMutation() {
  const { database } = useSession();

  return useSaveMutation((update: DraftUpdate) => saveDraft(database, update));
}

export function useDiscardDraftMutation() {
  const session = useSession();

  return useSaveMutation((draftId: string) => discardDraft(session, draftId));
}
