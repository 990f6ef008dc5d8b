import type { CameraService, CapturedImage } from '@/lib/device/services';

import { canShowPrompt, type FakeDevice } from './device';

/** A valid JPEG of one grey pixel. */
export const SAMPLE_IMAGE: CapturedImage = {
  uri: 'data:image/jpeg;base64,/9j/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z',
};

export function createFakeCamera(
  device: FakeDevice,
  createImage: () => CapturedImage = () => SAMPLE_IMAGE,
): CameraService {
  return {
    getPermission: async () => device.getState().cameraPermission,

    async requestPermission() {
      if (canShowPrompt(device.getState().cameraPermission)) {
        device.setState((state) => ({ cameraPermission: state.cameraPromptResult }));
      }

      return device.getState().cameraPermission;
    },

    async captureImage() {
      const { cameraPermission, isCaptureCancelled } = device.getState();

      if (cameraPermission !== 'granted') {
        throw new Error(`cameraPermission must be granted, received ${cameraPermission}`);
      }

      return isCaptureCancelled ? null : createImage();
    },

    async recoverPendingImage() {
      const { pendingImage } = device.getState();
      device.setState({ pendingImage: null });

      return pendingImage;
    },
  };
}
