import type { InstanceCoordinator } from '../storage';

/** A phone runs one instance, so a lock is a promise chain and a message has no receiver. */
export function createInstanceCoordinator(): InstanceCoordinator {
  const lastTasksByLockName = new Map<string, Promise<unknown>>();
  return {
    runExclusive(lockName, task) {
      const result = Promise.resolve(lastTasksByLockName.get(lockName)).then(() => task());
      lastTasksByLockName.set(
        lockName,
        result.catch(() => undefined),
      );
      return result;
    },
    publishMessage: () => undefined,
    subscribe: () => () => undefined,
  };
}
