import { OverlayProvider } from '@gluestack-ui/overlay';
import { ToastProvider } from '@gluestack-ui/toast';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { AuthGate } from '@/components/auth/AuthGate';
import { SheetHost } from '@/components/ui/SheetHost';
import { SessionContext } from '@/context/session';
import type { UserSession } from '@/lib/auth/user-session';
import { createQueryClient } from '@/lib/db/query-client';

interface SessionProvidersProps {
  session: UserSession | null;
  children: ReactNode;
}

/**
 * The providers of one user; render it with that user's id as `key`. Sheets and toasts have their
 * hosts inside, so that they can read the session and `AuthGate` hides them.
 */
export function SessionProviders({ session, children }: SessionProvidersProps) {
  const [queryClient] = useState(() =>
    session ? createQueryClient(session.database) : new QueryClient(),
  );

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>
        <AuthGate>
          <OverlayProvider>
            <ToastProvider>
              <SheetHost>{children}</SheetHost>
            </ToastProvider>
          </OverlayProvider>
        </AuthGate>
      </QueryClientProvider>
    </SessionContext>
  );
}
