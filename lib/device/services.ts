import type { AxiosAdapter } from 'axios';
import type { ComponentType, ReactElement, Ref } from 'react';

import type { GeoPoint } from '@/lib/domain/distance';

export type Unsubscribe = () => void;

export interface KeyValueStore {
  /** Resolves to null when `key` is absent, and rejects when the store cannot be read. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns each row as an array of column values. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export interface DatabaseService {
  hasDatabase(name: string): Promise<boolean>;
  /** Opens or creates the database. `keyHex` is its 256-bit encryption key. */
  openDatabase(name: string, keyHex: string): Promise<SqlConnection>;
  /** Does nothing when the database is absent. Close its connection first. */
  deleteDatabase(name: string): Promise<void>;
}

export interface RandomService {
  createUuid(): string;
  getRandomBytes(byteCount: number): Uint8Array;
}

/** After `denied` the system asks again. After `blocked` only the settings can grant it. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface CapturedImage {
  uri: string;
}

export interface CameraService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Resolves to null when the user cancels. */
  captureImage(): Promise<CapturedImage | null>;
  /** Returns the image of a capture during which Android ended the app. */
  recoverPendingImage(): Promise<CapturedImage | null>;
}

export interface StoredPhotoFile {
  fileName: string;
  sizeBytes: number;
}

/** The photo directory of one user. */
export interface PhotoFileStore {
  /** Resizes and compresses `image`, stores the result and deletes the original. */
  saveImage(image: CapturedImage): Promise<StoredPhotoFile>;
  getFileUri(fileName: string): string;
  appendFileToForm(form: FormData, fieldName: string, fileName: string): void;
  listFileNames(): Promise<string[]>;
  /** Does nothing when the file is absent. */
  deleteFile(fileName: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}

export type LocationAccess = PermissionState | 'approximate' | 'services_disabled';

export interface LocationFix extends GeoPoint {
  accuracyM: number | null;
  timestampMs: number;
  isMocked: boolean;
}

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  /** Opens the system dialog or screen that switches location on. */
  promptToEnableServices(): Promise<void>;
  /** Delivers nothing without access, so start a new watch when the access changes. */
  watchFixes(onFix: (fix: LocationFix) => void): Unsubscribe;
}

export interface ConnectivityService {
  isOnline(): Promise<boolean>;
  watchConnectivity(onChange: (isOnline: boolean) => void): Unsubscribe;
}

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface LifecycleService {
  getState(): LifecycleState;
  watchState(onChange: (state: LifecycleState) => void): Unsubscribe;
}

export interface BiometricService {
  isAvailable(): Promise<boolean>;
  /** Resolves to false when the user cancels or is not recognized. */
  authenticateUser(labels: { prompt: string; cancel: string }): Promise<boolean>;
}

/** Documents are set on Letter paper. Their HTML must declare `@page { margin: 0.5in }`. */
export interface DocumentService {
  /** `fileName` includes the `.pdf` extension. */
  sharePdf(document: { html: string; fileName: string }): Promise<void>;
  printHtml(html: string): Promise<void>;
}

export type FeedbackKind = 'success' | 'warning' | 'error';

export interface HapticsService {
  playFeedback(kind: FeedbackKind): void;
}

export interface SystemService {
  appVersion: string;
  getLanguageCode(): string | null;
  openAppSettings(): Promise<void>;
  /** Hides the app's content in the app switcher. */
  enablePrivacyScreen(): Promise<void>;
  /** Deletes cached images and temporary files, which can contain borrower data. */
  clearCaches(): Promise<void>;
}

export interface MapMarker {
  id: string;
  point: GeoPoint;
  accessibilityLabel: string;
  content: ReactElement;
  /** Must change whenever `content` looks different: the map redraws a marker only then. */
  appearanceKey: string;
  zIndex?: number;
  onPress?: () => void;
}

export interface MapHandle {
  fitToPoints(points: GeoPoint[]): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  markers: MapMarker[];
  /** The points that are in view when the map mounts. */
  initialPoints: GeoPoint[];
  userFix?: LocationFix | null;
  dashedLine?: GeoPoint[];
  /** The height of the controls that cover the top and the bottom of the map. */
  insets?: { top: number; bottom: number };
  isInteractive?: boolean;
}

/** Everything that the app needs from the phone. The entry point supplies the implementations. */
export interface DeviceServices {
  api: { baseUrl: string; adapter?: AxiosAdapter };
  databases: DatabaseService;
  secureStore: KeyValueStore;
  preferences: KeyValueStore;
  random: RandomService;
  camera: CameraService;
  getPhotoFileStore(userId: string): PhotoFileStore;
  location: LocationService;
  connectivity: ConnectivityService;
  lifecycle: LifecycleService;
  biometrics: BiometricService;
  documents: DocumentService;
  haptics: HapticsService;
  system: SystemService;
  /** Null in a build that cannot show a map. */
  MapView: ComponentType<MapViewProps> | null;
}
