import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const WRITE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = '28';

/** Limits the permission to Android 9 and earlier, where expo-image-picker needs it for the camera. */
const withLegacyCameraStorage: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    for (const { $: attributes } of modConfig.modResults.manifest['uses-permission'] ?? []) {
      if (attributes['android:name'] === WRITE_PERMISSION) {
        Object.assign(attributes, { 'android:maxSdkVersion': ANDROID_9_API_LEVEL });
      }
    }

    return modConfig;
  });

export default withLegacyCameraStorage;
