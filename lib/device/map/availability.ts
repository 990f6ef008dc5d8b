import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Google Maps crashes on mount in an Android build that has no API key. Apple Maps needs none. */
export function isMapAvailable(): boolean {
  return Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
}
