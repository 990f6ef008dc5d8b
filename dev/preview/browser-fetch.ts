import type { FakeDevice } from '../fakes/device';

/** Fails `fetch` while the device is offline. expo-image loads photos with it, not with axios. */
export function installOfflineFetch(device: FakeDevice): void {
  const fetchFromNetwork = window.fetch.bind(window);

  window.fetch = (...parameters) =>
    device.getState().isOnline
      ? fetchFromNetwork(...parameters)
      : Promise.reject(new TypeError('Failed to fetch'));
}
