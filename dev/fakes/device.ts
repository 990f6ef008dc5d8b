import { createStore, type StoreApi } from 'zustand';

import type {
  CapturedImage,
  FeedbackKind,
  LifecycleState,
  LocationAccess,
  PermissionState,
  Unsubscribe,
} from '@/lib/device/services';
import type { GeoPoint } from '@/lib/domain/distance';

/** The conditions that a test or the preview panel sets. */
export interface FakeDeviceSettings {
  isOnline: boolean;
  /** What the system reports in place of `isOnline`. Null reports the true value. */
  reportedIsOnline: boolean | null;
  lifecycleState: LifecycleState;
  languageCode: string;
  locationAccess: LocationAccess;
  locationPromptResult: LocationAccess;
  /** While false, no fix arrives. */
  hasGpsSignal: boolean;
  position: GeoPoint;
  accuracyM: number;
  fixAgeMs: number;
  isLocationMocked: boolean;
  cameraPermission: PermissionState;
  cameraPromptResult: PermissionState;
  isCaptureCancelled: boolean;
  pendingImage: CapturedImage | null;
  isBiometricAvailable: boolean;
  isBiometricRecognized: boolean;
  isSecureStoreReadable: boolean;
  isDiskFull: boolean;
  /** False simulates a build without a map key. It is read once, at launch. */
  isMapAvailable: boolean;
}

/** What the app has asked the system to do. */
interface FakeDeviceRecords {
  sharedPdfs: { html: string; fileName: string }[];
  printedHtml: string[];
  playedFeedback: FeedbackKind[];
  biometricPromptCount: number;
  settingsOpenCount: number;
  cacheClearCount: number;
  isPrivacyScreenEnabled: boolean;
}

type FakeDeviceState = FakeDeviceSettings & FakeDeviceRecords;

/** The state behind every fake service. Change it with `setState` and read it with `getState`. */
export type FakeDevice = StoreApi<FakeDeviceState>;

export const DEFAULT_SETTINGS: FakeDeviceSettings = {
  isOnline: true,
  reportedIsOnline: null,
  lifecycleState: 'active',
  languageCode: 'es',
  locationAccess: 'granted',
  locationPromptResult: 'granted',
  hasGpsSignal: true,
  position: { lat: 19.39612, lng: -99.15348 },
  accuracyM: 8,
  fixAgeMs: 0,
  isLocationMocked: false,
  cameraPermission: 'granted',
  cameraPromptResult: 'granted',
  isCaptureCancelled: false,
  pendingImage: null,
  isBiometricAvailable: false,
  isBiometricRecognized: true,
  isSecureStoreReadable: true,
  isDiskFull: false,
  isMapAvailable: true,
};

const EMPTY_RECORDS: FakeDeviceRecords = {
  sharedPdfs: [],
  printedHtml: [],
  playedFeedback: [],
  biometricPromptCount: 0,
  settingsOpenCount: 0,
  cacheClearCount: 0,
  isPrivacyScreenEnabled: false,
};

export function createFakeDevice(settings: Partial<FakeDeviceSettings> = {}): FakeDevice {
  return createStore(() => ({ ...DEFAULT_SETTINGS, ...settings, ...EMPTY_RECORDS }));
}

/** Calls `onChange` each time the value that `selectValue` returns changes. */
export function watchDeviceValue<Value>(
  device: FakeDevice,
  selectValue: (settings: FakeDeviceSettings) => Value,
  onChange: (value: Value) => void,
): Unsubscribe {
  return device.subscribe((state, previousState) => {
    if (selectValue(state) !== selectValue(previousState)) {
      onChange(selectValue(state));
    }
  });
}

/** The system shows its permission dialog only in these states. */
export function canShowPrompt(access: LocationAccess): boolean {
  return access === 'undetermined' || access === 'denied';
}
