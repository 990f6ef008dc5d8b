import { createContext } from 'react';

import type { UserSession } from '@/lib/auth/user-session';

import { useRequiredContext } from './required-context';

export const SessionContext = createContext<UserSession | null>(null);

export function useSession(): UserSession {
  return useRequiredContext(SessionContext, 'SessionContext');
}
