import type { ExpoConfig } from 'expo/config';

// Copied from constants/colors.ts, because on Node 20 this file cannot import TypeScript.
const colors = { background: '#ECEAE4', primary: '#111111' };

const APPLICATION_ID = 'mx.aldaba.app';

const PERMISSION_TEXTS = {
  es: {
    NSCameraUsageDescription:
      'Aldaba usa la cámara para fotografiar los domicilios, garantías y documentos de tus visitas.',
    NSLocationWhenInUseUsageDescription:
      'Aldaba usa tu ubicación para registrar dónde haces cada gestión y mostrarte en el mapa de tu ruta.',
    NSFaceIDUsageDescription: 'Aldaba usa Face ID para desbloquear la app sin tu contraseña.',
  },
  en: {
    NSCameraUsageDescription:
      'Aldaba uses the camera to photograph the homes, guarantees and documents of your visits.',
    NSLocationWhenInUseUsageDescription:
      'Aldaba uses your location to record where each procedure takes place and to show you on your route map.',
    NSFaceIDUsageDescription: 'Aldaba uses Face ID to unlock the app without your password.',
  },
};

const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

const config: ExpoConfig = {
  name: 'Aldaba',
  slug: 'aldaba',
  scheme: 'aldaba',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: colors.background,
  primaryColor: colors.primary,
  icon: './assets/icon.png',
  experiments: { typedRoutes: true },
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
  locales: { es: { ios: PERMISSION_TEXTS.es }, en: { ios: PERMISSION_TEXTS.en } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: { ...PERMISSION_TEXTS.es, CFBundleDevelopmentRegion: 'es' },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: colors.primary,
    },
    // DETECT_SCREEN_CAPTURE must stay: expo-screen-capture uses it at launch on Android 14.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // The sitemap would render outside the root layout, and so outside the app lock.
    ['expo-router', { sitemap: false }],
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-image-picker', { photosPermission: false, microphonePermission: false }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 112, backgroundColor: colors.background },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
    '@react-native-vector-icons/ionicons',
    'expo-background-task',
    'expo-localization',
    './plugins/with-no-backup.ts',
    './plugins/with-legacy-camera-storage.ts',
  ],
};

export default config;
