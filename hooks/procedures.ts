import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/context/session';
import { getProcedure } from '@/lib/db/procedures';
import { createQueryKey } from '@/lib/db/query-client';
import { saveProcedure, type NewProcedure } from '@/lib/db/save-procedure';

import { useSaveMutation } from './save-mutation';

export function useProcedureQuery(procedureId: string) {
  const { database } = useSession();

  return useQuery({
    queryKey: createQueryKey('credits', 'procedure', procedureId),
    queryFn: () => getProcedure(database, procedureId),
  });
}

export function useSaveProcedureMutation() {
  const session = useSession();

  return useSaveMutation(async (procedure: NewProcedure) => {
    await saveProcedure(session, procedure);
    void session.syncEngine.sync();
  });
}
