import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAuthStore } from '@/context/auth';
import { useServices } from '@/context/services';
import type { AuthState } from '@/lib/auth/auth-state';
import type { BiometricLabels } from '@/lib/auth/biometric-unlock';

import { useTranslation } from './translation';

export function useAuthState<Value>(selectValue: (state: AuthState) => Value): Value {
  return useStore(useAuthStore(), selectValue);
}

/** Tracks a call to an action of the auth store. */
export function useAuthMutation<Variables = void>(action: (variables: Variables) => Promise<void>) {
  const { haptics } = useServices();

  return useMutation({
    mutationFn: action,
    networkMode: 'always',
    // The variables can contain a password, which must not stay in the cache.
    gcTime: 0,
    onError: () => haptics.playFeedback('error'),
  });
}

export function useIsBiometricAvailable(): boolean {
  const { biometrics, lifecycle } = useServices();

  const { data: isAvailable = false, refetch } = useQuery({
    queryKey: ['biometric-availability'],
    queryFn: () => biometrics.isAvailable(),
    staleTime: 0,
  });

  // The user can enrol a fingerprint in the system settings and return.
  useEffect(() => lifecycle.watchState(() => void refetch()), [lifecycle, refetch]);

  return isAvailable;
}

export function useIsBiometricEnabled(): boolean {
  const isChosen = useAuthState((state) => state.credentials?.biometricChoice === 'enabled');

  return useIsBiometricAvailable() && isChosen;
}

export function useBiometricLabels(): BiometricLabels {
  const { t } = useTranslation();

  return { prompt: t('auth.biometrics.prompt'), cancel: t('common.cancel') };
}
