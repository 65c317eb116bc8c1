import { isIPv6 } from 'node:net';

import type { RequestHandler } from 'express';

import type { ServerDependencies } from '../../services/dependencies';
import { consumeRateLimit, type RateLimit } from '../../services/rate-limits';
import { getSession } from './authentication';

const IPV6_GROUP_COUNT = 8;

/** An IPv6 subscriber holds a whole /64, so its addresses share one counter. */
export function getSubscriberAddress(ipAddress: string): string {
  if (!isIPv6(ipAddress) || ipAddress.includes('.')) return ipAddress.replace(/^::ffff:/i, '');
  const [head = [], tail = []] = ipAddress.split('::').map((part) => part.match(/[^:]+/g) ?? []);
  const zeros = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail]
    .slice(0, IPV6_GROUP_COUNT / 2)
    .map((group) => parseInt(group, 16).toString(16))
    .join(':');
}

/** For routes without sign-in. Size `limit` for a whole office behind one address. */
export function limitByIpAddress(
  dependencies: ServerDependencies,
  limit: RateLimit,
): RequestHandler {
  return async (request, _response, next) => {
    await consumeRateLimit(dependencies, limit, getSubscriberAddress(request.ip ?? ''));
    next();
  };
}

/** For costly routes, after `requireMember`, which applies the general per-user limit. */
export function limitByUser(dependencies: ServerDependencies, limit: RateLimit): RequestHandler {
  return async (request, _response, next) => {
    await consumeRateLimit(dependencies, limit, getSession(request).user.id);
    next();
  };
}
