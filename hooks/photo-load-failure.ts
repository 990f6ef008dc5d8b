import { useState } from 'react';

import { useSyncStatus } from './sync';

/** A failure holds only for the connectivity in which it happened, so a reconnect loads again. */
export function usePhotoLoadFailure() {
  const isOnline = useSyncStatus((status) => status.isOnline);
  const [failure, setFailure] = useState<{ isOnline: boolean } | null>(null);

  return {
    isOnline,
    hasFailed: failure?.isOnline === isOnline,
    recordFailure: () => setFailure({ isOnline }),
    clearFailure: () => setFailure(null),
  };
}
