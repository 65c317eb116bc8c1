import { createHmac } from 'node:crypto';

import type { AppConfig } from './dependencies';

/** A digest for values too guessable for a plain hash, such as codes and addresses. */
export function computeHmac({ appSecret }: AppConfig, value: string): string {
  return createHmac('sha256', appSecret).update(value).digest('base64url');
}
