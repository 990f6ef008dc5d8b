import type { RandomService } from '@/lib/device/services';

export const webCryptoRandom: RandomService = {
  createUuid: () => crypto.randomUUID(),
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
};
