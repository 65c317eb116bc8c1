import { describe, expect, it } from 'vitest';

import { describeStorageContract } from '../../apps/mobile/test/storage-contract';
import { createMemoryPlatform } from './index';

describeStorageContract({ describe, expect, it }, createMemoryPlatform());
