import { randomBytes, randomUUID } from 'node:crypto';

import type { InstanceCoordinator } from '@suindara/mobile/src/platform/storage';
import type { DataServices } from '@suindara/mobile/src/store/store-runtime';
import { type Clock, systemClock } from '@suindara/shared/formats/clock';

import { createMemoryConnectivity, type MemoryConnectivity } from './memory-connectivity';
import { createInstanceGroup } from './memory-instances';
import {
  createMemoryFileStore,
  createMemoryKeyValueStore,
  createMemoryTokenStore,
} from './memory-stores';

interface MemoryPlatform extends Omit<DataServices, 'api'> {
  connectivity: MemoryConnectivity;
  /** The coordinator for another app instance on the same storage. */
  createInstance: () => InstanceCoordinator;
}

/** One device's storage and connectivity, for tests. An app that receives it again has restarted. */
export function createMemoryPlatform(clock: Clock = systemClock): MemoryPlatform {
  const createInstance = createInstanceGroup();
  return {
    clock,
    connectivity: createMemoryConnectivity(),
    createInstance,
    fileStore: createMemoryFileStore(clock),
    instances: createInstance(),
    keyValueStore: createMemoryKeyValueStore(),
    random: { createId: () => randomUUID(), getRandomBytes: (byteCount) => randomBytes(byteCount) },
    tokenStore: createMemoryTokenStore(),
  };
}
