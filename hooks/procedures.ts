import { useSession } from '@/context/session';
import { saveProcedure, type NewProcedure } from '@/lib/db/save-procedure';

import { useSaveMutation } from './save-mutation';

export function useSaveProcedureMutation() {
  const session = useSession();

  return useSaveMutation(async (procedure: NewProcedure) => {
    await saveProcedure(session, procedure);
    void session.syncEngine.sync();
  });
}
