import type { InstanceCoordinator } from '../storage';

export function createInstanceCoordinator(): InstanceCoordinator {
  const channel = new BroadcastChannel('suindara');
  return {
    runExclusive: async (lockName, task) => await navigator.locks.request(lockName, () => task()),
    publishMessage: (message) => channel.postMessage(message),
    subscribe(listener) {
      const handleMessage = (event: MessageEvent<string>): void => listener(event.data);
      channel.addEventListener('message', handleMessage);
      return () => channel.removeEventListener('message', handleMessage);
    },
  };
}
