import {
  createFakeDevice,
  DEFAULT_SETTINGS,
  type FakeDevice,
  type FakeDeviceSettings,
} from '../fakes/device';

const SETTINGS_KEY = 'aldaba.device';

function loadSettings(): Partial<FakeDeviceSettings> {
  return JSON.parse(localStorage.getItem(SETTINGS_KEY) ?? '{}');
}

function saveSettings(state: FakeDeviceSettings): void {
  const settingEntries = Object.entries(state).filter(([name]) => name in DEFAULT_SETTINGS);

  localStorage.setItem(SETTINGS_KEY, JSON.stringify(Object.fromEntries(settingEntries)));
}

/** A fake device whose settings survive a reload and are shared by the panel and the app's frame. */
export function createBrowserDevice(): FakeDevice {
  const device = createFakeDevice(loadSettings());
  device.subscribe(saveSettings);
  device.setState({ lifecycleState: 'active' });

  window.addEventListener('online', () => device.setState({ isOnline: true }));
  window.addEventListener('offline', () => device.setState({ isOnline: false }));
  window.addEventListener('storage', (event) => {
    if (event.key === SETTINGS_KEY) {
      device.setState(loadSettings());
    }
  });

  return device;
}
