import { createInstanceCoordinator } from '@suindara/mobile/src/platform/native/instance-coordinator';
import type { InstanceCoordinator } from '@suindara/mobile/src/platform/storage';

/** Each call of the result gives the coordinator of one more browser tab. */
export function createInstanceGroup(): () => InstanceCoordinator {
  const locks = createInstanceCoordinator();
  const instancesByListener = new Map<(message: string) => void, InstanceCoordinator>();
  return () => {
    const instance: InstanceCoordinator = {
      ...locks,
      publishMessage(message) {
        for (const [listener, receiver] of instancesByListener) {
          if (receiver !== instance) queueMicrotask(() => listener(message));
        }
      },
      subscribe(listener) {
        instancesByListener.set(listener, instance);
        return () => instancesByListener.delete(listener);
      },
    };
    return instance;
  };
}
