import { getRandomValues, randomUUID } from 'expo-crypto';

import type { RandomService } from './services';

export const random: RandomService = {
  createUuid: randomUUID,
  // expo-crypto's own getRandomBytes falls back to Math.random in a development build.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
