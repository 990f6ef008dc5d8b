/** Makes the Expo CLI run without prompts and without a network. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Skips the download of the debugger application and the broadcasts on the local network.
  EXPO_UNSTABLE_HEADLESS: '1',
};
