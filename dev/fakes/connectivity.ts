import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { ConnectivityService } from '@/lib/device/services';

import { watchDeviceValue, type FakeDevice, type FakeDeviceSettings } from './device';

function selectReportedState(settings: FakeDeviceSettings): boolean {
  return settings.reportedIsOnline ?? settings.isOnline;
}

export function createFakeConnectivity(device: FakeDevice): ConnectivityService {
  return {
    isOnline: async () => selectReportedState(device.getState()),
    watchConnectivity: (onChange) => watchDeviceValue(device, selectReportedState, onChange),
  };
}

/** Wraps `adapter` so that an offline device sends no request and receives no response. */
export function createNetworkAdapter(device: FakeDevice, adapter: AxiosAdapter): AxiosAdapter {
  function assertOnline(config: InternalAxiosRequestConfig): void {
    if (!device.getState().isOnline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
  }

  return async (config) => {
    assertOnline(config);
    const response = await adapter(config);
    assertOnline(config);

    return response;
  };
}
