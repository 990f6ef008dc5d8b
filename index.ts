import '@expo/metro-runtime';

import { registerBackgroundSync } from '@/lib/device/background-task';
import { createDeviceServices } from '@/lib/device/device-services';

import { registerApp } from './register-app';

const { drainQueue } = registerApp(createDeviceServices());

registerBackgroundSync(drainQueue);
