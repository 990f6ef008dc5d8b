import { DEFAULT_SETTINGS, type FakeDeviceSettings } from '@/dev/fakes/device';

export interface Control {
  label: string;
  /** The settings that each option applies, by the option's label. */
  options: Record<string, Partial<FakeDeviceSettings>>;
}

const { position } = DEFAULT_SETTINGS;
const OFF_SITE_LAT_OFFSET = 0.0045;

export const PHONE_CONTROLS: Control[] = [
  { label: 'Network', options: { Online: { isOnline: true }, Offline: { isOnline: false } } },
  {
    label: 'App',
    options: {
      Foreground: { lifecycleState: 'active' },
      Background: { lifecycleState: 'background' },
    },
  },
  { label: 'Storage', options: { Available: { isDiskFull: false }, Full: { isDiskFull: true } } },
  {
    label: 'Camera',
    options: {
      Allowed: { cameraPermission: 'granted' },
      Ask: { cameraPermission: 'undetermined' },
      Blocked: { cameraPermission: 'blocked' },
    },
  },
  {
    label: 'Biometrics',
    options: {
      None: { isBiometricAvailable: false },
      Match: { isBiometricAvailable: true, isBiometricRecognized: true },
      'No match': { isBiometricAvailable: true, isBiometricRecognized: false },
    },
  },
];

export const LOCATION_CONTROLS: Control[] = [
  {
    label: 'Access',
    options: {
      Allowed: { locationAccess: 'granted' },
      Ask: { locationAccess: 'undetermined' },
      'Approx.': { locationAccess: 'approximate' },
      Blocked: { locationAccess: 'blocked' },
      Off: { locationAccess: 'services_disabled' },
    },
  },
  {
    label: 'Accuracy',
    options: {
      '± 8 m': { hasGpsSignal: true, accuracyM: 8 },
      '± 68 m': { hasGpsSignal: true, accuracyM: 68 },
      'No signal': { hasGpsSignal: false },
    },
  },
  {
    label: 'Source',
    options: { GPS: { isLocationMocked: false }, 'Mock app': { isLocationMocked: true } },
  },
  {
    label: 'Position',
    options: {
      Default: { position },
      '500 m north': { position: { ...position, lat: position.lat + OFF_SITE_LAT_OFFSET } },
    },
  },
];
