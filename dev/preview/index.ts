import '@expo/metro-runtime';

import { registerApp } from '@/register-app';

import { createBrowserDevice } from './browser-device';
import { installOfflineFetch } from './browser-fetch';
import { createBrowserServices } from './browser-services';
import { registerSimulator } from './panel/register-simulator';

const MIN_SIMULATOR_WIDTH = 900;

const device = createBrowserDevice();
window.fakeDevice = device;

// The simulator loads this same page in a frame of phone width, which takes the second branch.
if (window.innerWidth >= MIN_SIMULATOR_WIDTH) {
  registerSimulator(device);
} else {
  installOfflineFetch(device);
  registerApp(createBrowserServices(device));
}
