import '@expo/metro-runtime';

import { logError } from '@/lib/device/error-log';
import { registerApp } from '@/register-app';
import { loadAsync } from 'expo-font';

import { createBrowserDevice } from './browser-device';
import { installOfflineFetch } from './browser-fetch';
import { createBrowserServices } from './browser-services';
import { registerSimulator } from './panel/register-simulator';

const MIN_SIMULATOR_WIDTH = 900;
const ICON_FONT: string = require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');

// A native build embeds the icon font, which a browser must download.
loadAsync('Ionicons', ICON_FONT).catch(logError);

const device = createBrowserDevice();
window.fakeDevice = device;

// The simulator loads this same page in a frame of phone width, which takes the second branch.
if (window.innerWidth >= MIN_SIMULATOR_WIDTH) {
  registerSimulator(device);
} else {
  installOfflineFetch(device);
  window.deviceServices = createBrowserServices(device);
  registerApp(window.deviceServices);
}
