import { useSession } from '@/context/session';
import { saveLocation, type NewLocation } from '@/lib/db/locations';

import { useSaveMutation } from './save-mutation';

export function useSaveLocationMutation() {
  const { database, syncEngine } = useSession();

  return useSaveMutation(async (location: NewLocation) => {
    await saveLocation(database, location);
    void syncEngine.sync();
  });
}
