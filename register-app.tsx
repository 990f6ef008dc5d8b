import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import { AppProviders } from '@/components/AppProviders';
import type { DeviceServices } from '@/lib/device/services';

const routeContext = require.context('./app');

export function registerApp(services: DeviceServices): void {
  function App() {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  }

  registerRootComponent(App);
}
