import { PermissionStatus, type PermissionResponse } from 'expo';

import type { PermissionState } from './services';

export function getPermissionState(response: PermissionResponse): PermissionState {
  switch (response.status) {
    case PermissionStatus.GRANTED:
      return 'granted';
    case PermissionStatus.UNDETERMINED:
      return 'undetermined';
    case PermissionStatus.DENIED:
      return response.canAskAgain ? 'denied' : 'blocked';
  }
}
