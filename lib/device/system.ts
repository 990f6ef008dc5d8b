import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { deleteModuleCache } from './files';
import { random } from './random';
import type { SystemService } from './services';

const MAX_BLUR_INTENSITY = 1;

export const system: SystemService = {
  appVersion: Constants.expoConfig?.version ?? '',
  getLanguageCode: () => getLocales()[0].languageCode,
  openAppSettings: openSettings,

  enablePrivacyScreen() {
    // Android sets the flag on the current activity, and skips a call whose key it has seen. A new
    // key protects an activity that the system recreated in the same process.
    return Platform.OS === 'android'
      ? preventScreenCaptureAsync(random.createUuid())
      : enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
  },

  async clearCaches() {
    deleteModuleCache('ImagePicker');
    deleteModuleCache('ImageManipulator');
    deleteModuleCache('Print');

    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
