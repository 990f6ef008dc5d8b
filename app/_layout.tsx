import { ThemeProvider, type ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { RootStack } from '@/components/RootStack';
import { SessionProviders } from '@/components/SessionProviders';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen, ScreenContent } from '@/components/ui/Screen';
import { navigationTheme } from '@/constants/navigation-theme';
import { useServices } from '@/context/services';
import { useAuthState } from '@/hooks/auth';
import { useAreFontsReady } from '@/hooks/fonts';
import { logError } from '@/lib/device/error-log';

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <Screen>
      <StatusBar style="dark" />
      <ScreenContent>
        <ErrorState onRetry={() => void retry()} />
      </ScreenContent>
    </Screen>
  );
}

export default function RootLayout() {
  const { system } = useServices();
  const session = useAuthState((state) => state.session);
  const isStarting = useAuthState((state) => state.status === 'starting');
  const isReady = useAreFontsReady() && !isStarting;

  useEffect(() => {
    system.enablePrivacyScreen().catch(logError);
  }, [system]);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }

  return (
    <SafeAreaProvider>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style="dark" />
        <SessionProviders key={session?.user.id} session={session}>
          <RootStack role={session?.user.role ?? null} />
        </SessionProviders>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
