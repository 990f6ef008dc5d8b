import { useSession } from '@/context/session';
import { saveProcedure, type NewProcedure } from '@/lib/db/save-procedure';

import type { LiveLocation } from './live-location';
import { useSaveMutation } from './save-mutation';

/** Waits for a fix, saves the procedure with it and starts a sync. */
export function useSaveProcedureMutation(location: LiveLocation) {
  const session = useSession();

  return useSaveMutation(async (procedure: Omit<NewProcedure, 'fix'>) => {
    const fix = await location.waitForFix();

    await saveProcedure(session, { ...procedure, fix });
    void session.syncEngine.sync();

    return { hasFix: fix !== null };
  });
}
