import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';

import { PaperIcon } from '@/components/ui/PaperIcon';
import { paperTheme } from '@/constants/paper-theme';
import { AuthContext } from '@/context/auth';
import { LanguageProvider } from '@/context/language';
import { ServicesContext } from '@/context/services';
import type { AuthStore } from '@/lib/auth/auth-store';
import type { DeviceServices } from '@/lib/device/services';

const PAPER_SETTINGS = { icon: PaperIcon };

interface AppProvidersProps {
  services: DeviceServices;
  authStore: AuthStore;
  children: ReactNode;
}

/** The providers that do not depend on who is signed in. */
export function AppProviders({ services, authStore, children }: AppProvidersProps) {
  useEffect(() => authStore.startApp(), [authStore]);

  return (
    <ServicesContext value={services}>
      <AuthContext value={authStore}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <LanguageProvider>
              <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
                {children}
              </PaperProvider>
            </LanguageProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </AuthContext>
    </ServicesContext>
  );
}
