import * as ImagePicker from 'expo-image-picker';

import { getPermissionState } from './permissions';
import type { CameraService, CapturedImage } from './services';

const CAPTURE_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['images'],
  // At any lower quality Android decodes the full-size image, which a cheap phone cannot hold.
  quality: 1,
};

function getCapturedImage(result: ImagePicker.ImagePickerResult | null): CapturedImage | null {
  const asset = result?.assets?.[0];

  return asset ? { uri: asset.uri } : null;
}

export const camera: CameraService = {
  async getPermission() {
    return getPermissionState(await ImagePicker.getCameraPermissionsAsync());
  },

  async requestPermission() {
    return getPermissionState(await ImagePicker.requestCameraPermissionsAsync());
  },

  async captureImage() {
    return getCapturedImage(await ImagePicker.launchCameraAsync(CAPTURE_OPTIONS));
  },

  async recoverPendingImage() {
    const result = await ImagePicker.getPendingResultAsync();

    if (result && 'code' in result) {
      throw new Error(`The pending capture failed with ${result.code}: ${result.message}`);
    }

    return getCapturedImage(result);
  },
};
