import { getRandomValues, randomUUID } from 'expo-crypto';

import type { RandomSource } from './device';

export const randomSource: RandomSource = {
  createId: randomUUID,
  // expo-crypto's own getRandomBytes uses Math.random in development builds.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
