import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Returns a stable function that opens Credit Detail. A double tap opens it once. */
export function useOpenVisit(): (visitId: string) => void {
  const router = useRouter();

  return useCallback((visitId) => router.navigate(`/visit/${visitId}`), [router]);
}
