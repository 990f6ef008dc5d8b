import AsyncStorage from '@react-native-async-storage/async-storage';

import { createApiSettings } from './api';
import { biometrics } from './biometrics';
import { camera } from './camera';
import { createConnectivity } from './connectivity';
import { databases } from './databases';
import { documents } from './documents';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { location } from './location';
import { NativeMapView } from './map/NativeMapView';
import { isMapAvailable } from './map/availability';
import { getPhotoFileStore } from './photo-files';
import { random } from './random';
import { secureStore } from './secure-store';
import type { DeviceServices } from './services';
import { system } from './system';

export function createDeviceServices(): DeviceServices {
  return {
    api: createApiSettings(process.env.EXPO_PUBLIC_API_URL, process.env.NODE_ENV === 'production'),
    databases,
    secureStore,
    preferences: AsyncStorage,
    random,
    camera,
    getPhotoFileStore,
    location,
    connectivity: createConnectivity(),
    lifecycle,
    biometrics,
    documents,
    haptics,
    system,
    MapView: isMapAvailable() ? NativeMapView : null,
  };
}
