import { OverlayProvider } from '@gluestack-ui/overlay';
import { ToastProvider } from '@gluestack-ui/toast';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { PaperIcon } from '@/components/ui/PaperIcon';
import { paperTheme } from '@/constants/paper-theme';
import { LanguageProvider } from '@/context/language';
import { ServicesContext } from '@/context/services';
import type { DeviceServices } from '@/lib/device/services';

const PAPER_SETTINGS = { icon: PaperIcon };

interface AppProvidersProps {
  services: DeviceServices;
  children: ReactNode;
}

/** The providers that do not depend on who is signed in. */
export function AppProviders({ services, children }: AppProvidersProps) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <LanguageProvider>
              <OverlayProvider>
                <ToastProvider>
                  <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
                    {children}
                  </PaperProvider>
                </ToastProvider>
              </OverlayProvider>
            </LanguageProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
