import { createContext } from 'react';

import type { AuthStore } from '@/lib/auth/auth-store';

import { useRequiredContext } from './required-context';

export const AuthContext = createContext<AuthStore | null>(null);

export function useAuthStore(): AuthStore {
  return useRequiredContext(AuthContext, 'AuthContext');
}
