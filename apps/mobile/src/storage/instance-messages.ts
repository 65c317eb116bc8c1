import type { InstanceCoordinator } from '../platform/storage';

/** Tells the other browser tabs what to read from storage again. */
type InstanceMessage = { type: 'session' } | { type: 'records'; prefix: string; ids: string[] };

export function publishMessage(instances: InstanceCoordinator, message: InstanceMessage): void {
  instances.publishMessage(JSON.stringify(message));
}

export function subscribeToMessages(
  instances: InstanceCoordinator,
  listener: (message: InstanceMessage) => void,
): () => void {
  return instances.subscribe((text) => listener(JSON.parse(text) as InstanceMessage));
}
