import '@expo/metro-runtime';

import { registerBackgroundSync } from '@/lib/device/background-task';
import { createDeviceServices } from '@/lib/device/device-services';
import { deleteSharedPdfs } from '@/lib/device/documents';
import { logError } from '@/lib/device/error-log';

import { registerApp } from './register-app';

const { drainQueue } = registerApp(createDeviceServices());

registerBackgroundSync(drainQueue);
deleteSharedPdfs().catch(logError);
