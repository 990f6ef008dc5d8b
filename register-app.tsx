import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { AppProviders } from '@/components/AppProviders';
import { createAuthStore, type AuthStore } from '@/lib/auth/auth-store';
import { logError } from '@/lib/device/error-log';
import type { DeviceServices } from '@/lib/device/services';

const routeContext = require.context('./app');

/** Returns the auth store, which the background task shares with the screens. */
export function registerApp(services: DeviceServices): AuthStore {
  const authStore = createAuthStore(services);

  function App() {
    return (
      <AppProviders services={services} authStore={authStore}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  }

  // The root layout, which hides the splash screen, loads only after the first view has appeared.
  SplashScreen.preventAutoHideAsync().catch(logError);
  registerRootComponent(App);

  return authStore;
}
