import type { AxiosAdapter } from 'axios';

import type { DatabaseService, DeviceServices } from '@/lib/device/services';

import { createFakeBiometrics } from './biometrics';
import { createFakeCamera } from './camera';
import { createFakeConnectivity, createNetworkAdapter } from './connectivity';
import type { FakeDevice } from './device';
import { createFakeDocuments } from './documents';
import { createFakeHaptics } from './haptics';
import { createMemoryStore } from './key-value-store';
import { createFakeLifecycle } from './lifecycle';
import { createFakeLocation } from './location';
import { FakeMapView } from './map/FakeMapView';
import { createFakePhotoFileStore, type PhotoFiles } from './photo-files';
import { webCryptoRandom } from './random';
import { createFakeSecureStore } from './secure-store';
import { createFakeSystem } from './system';

export interface ApiConnection {
  baseUrl: string;
  adapter: AxiosAdapter;
}

interface ServiceOverrides extends Partial<DeviceServices> {
  api: ApiConnection;
  databases: DatabaseService;
}

export function createFakeServices(
  device: FakeDevice,
  { api, ...overrides }: ServiceOverrides,
): DeviceServices {
  const photoFiles: PhotoFiles = new Map();

  return {
    api: { baseUrl: api.baseUrl, adapter: createNetworkAdapter(device, api.adapter) },
    secureStore: createFakeSecureStore(device, createMemoryStore()),
    preferences: createMemoryStore(),
    random: webCryptoRandom,
    camera: createFakeCamera(device),
    getPhotoFileStore: (userId) => createFakePhotoFileStore(device, photoFiles, userId),
    location: createFakeLocation(device),
    connectivity: createFakeConnectivity(device),
    lifecycle: createFakeLifecycle(device),
    biometrics: createFakeBiometrics(device),
    documents: createFakeDocuments(device),
    haptics: createFakeHaptics(device),
    system: createFakeSystem(device),
    MapView: device.getState().isMapAvailable ? FakeMapView : null,
    ...overrides,
  };
}
