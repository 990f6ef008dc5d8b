import type { DeviceServices } from '@/lib/device/services';
import axios from 'axios';

import { createBrowserDatabases } from './browser-databases';
import { browserPhotoFiles, createBrowserStore } from './browser-storage';
import { drawHouseFront } from './house-front';
import { createFakeCamera } from '../fakes/camera';
import type { FakeDevice } from '../fakes/device';
import { createFakeDocuments } from '../fakes/documents';
import { createFakePhotoFileStore } from '../fakes/photo-files';
import { createFakeSecureStore } from '../fakes/secure-store';
import { createFakeServices } from '../fakes/services';

/** The stored address comes first, so that one exported build can call an API on any port. */
function getApiUrl(): string {
  const apiUrl = localStorage.getItem('aldaba.apiUrl') ?? process.env.EXPO_PUBLIC_API_URL;

  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL is not set');
  }

  return apiUrl;
}

function openHtmlInNewTab(html: string): void {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })));
}

/** The fakes, with browser storage in place of memory. */
export function createBrowserServices(device: FakeDevice): DeviceServices {
  return createFakeServices(device, {
    api: { baseUrl: getApiUrl(), adapter: axios.getAdapter('xhr') },
    databases: createBrowserDatabases(device),
    secureStore: createFakeSecureStore(device, createBrowserStore('aldaba.secure.')),
    preferences: createBrowserStore('aldaba.preferences.'),
    camera: createFakeCamera(device, drawHouseFront),
    getPhotoFileStore: (userId) => createFakePhotoFileStore(device, browserPhotoFiles, userId),
    documents: createFakeDocuments(device, openHtmlInNewTab),
  });
}
