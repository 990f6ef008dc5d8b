import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import { useServices } from '@/context/services';
import { selectOverlayKind } from '@/lib/auth/auth-state';

import { useAuthState } from './auth';

/** False while another screen or the app lock covers this screen, or the app is not active. */
export function useIsScreenVisible(): boolean {
  const { lifecycle } = useServices();
  const isFocused = useIsFocused();
  const isUnlocked = useAuthState((state) => selectOverlayKind(state) === null);
  const lifecycleState = useSyncExternalStore(lifecycle.watchState, lifecycle.getState);

  return isFocused && isUnlocked && lifecycleState === 'active';
}
