import { randomUUID } from 'node:crypto';

import type { AxiosAdapter, AxiosResponse, InternalAxiosRequestConfig } from 'axios';

import { AppError } from '@suindara/server/src/errors/app-error';
import { type ApiClient, createApiClient } from '@suindara/shared/api/client';
import { type Clock, systemClock } from '@suindara/shared/formats/clock';
import type { SubscriptionDates } from '@suindara/shared/rules/subscription';
import type { SignInResponse } from '@suindara/shared/schemas/account';
import { type ErrorResponse, STATUS_BY_ERROR_CODE } from '@suindara/shared/schemas/errors';
import {
  COMPANY_HEADER,
  PROTOCOL_HEADER,
  PROTOCOL_VERSION,
} from '@suindara/shared/schemas/protocol';

import { ACCOUNT_ROUTES, signInUser } from './account-routes';
import { COMPANY_ROUTES } from './company-routes';
import { MemoryDatabase } from './memory-database';
import type { MemoryRequest } from './memory-request';
import { MEMORY_SERVER_URL, SYNC_ROUTES } from './sync-routes';

const ROUTES = { ...ACCOUNT_ROUTES, ...COMPANY_ROUTES, ...SYNC_ROUTES };

/**
 * The account, team, sync and media routes over Maps, reached through an axios adapter instead of
 * a socket. It has no rate limits, documents, import, export or account deletion.
 */
export interface MemoryServer {
  adapter: AxiosAdapter;
  /** A client on `adapter`. */
  api: ApiClient;
  /** Opens a session without a code. */
  signIn(email: string): SignInResponse;
  /** The code that the last request for `email` would have mailed. */
  getSignInCode(email: string): string | undefined;
  updateSubscription(companyId: string, dates: Partial<SubscriptionDates>): void;
}

function dispatchRequest(
  database: MemoryDatabase,
  now: string,
  { method = 'get', url = '', headers, params, data }: InternalAxiosRequestConfig<unknown>,
): unknown {
  const [, resource, id = ''] = url.split('/');
  const handleRoute =
    ROUTES[`${method.toUpperCase()} ${url}`] ?? ROUTES[`${method.toUpperCase()} /${resource}/:id`];
  if (!handleRoute) throw new AppError('not_found', `no route matches ${method} ${url}`);
  return handleRoute({
    database,
    now,
    token: String(headers.get('authorization')).replace('Bearer ', ''),
    companyId: headers.get(COMPANY_HEADER)?.toString(),
    id,
    query: { ...(params as MemoryRequest['query']) },
    body: typeof data === 'string' ? JSON.parse(data) : data,
  });
}

function createResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  body: unknown,
): AxiosResponse {
  const isSerialized = typeof body === 'string' || ArrayBuffer.isView(body);
  const data = isSerialized ? body : JSON.stringify(body);
  return {
    config,
    status,
    statusText: '',
    headers: { [PROTOCOL_HEADER]: String(PROTOCOL_VERSION) },
    data:
      config.responseType === 'arraybuffer' && typeof data === 'string' ? Buffer.from(data) : data,
  };
}

export function createMemoryServer({ clock = systemClock }: { clock?: Clock } = {}): MemoryServer {
  const database = new MemoryDatabase();

  async function handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    try {
      const body = await dispatchRequest(database, clock.getNow().toISOString(), config);
      return createResponse(config, body === undefined ? 204 : 200, body);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      const { code, message, fieldErrors: errors } = error;
      const body: ErrorResponse = { code, message, requestId: randomUUID(), errors };
      return createResponse(config, STATUS_BY_ERROR_CODE[code], body);
    }
  }

  // Requests run one at a time, which stands in for the company lock and for snapshots.
  let lastRequest: Promise<unknown> = Promise.resolve();
  const adapter: AxiosAdapter = (config) => {
    const response = lastRequest.then(() => handleRequest(config));
    lastRequest = Promise.allSettled([response]);
    return response;
  };

  return {
    adapter,
    api: createApiClient({ baseUrl: MEMORY_SERVER_URL, adapter }),
    signIn: (email) => signInUser(database, email),
    getSignInCode: (email) => database.signInCodesByEmail.get(email)?.code,
    updateSubscription(companyId, dates) {
      const company = database.getCompany(companyId);
      company.row = { ...company.row, ...dates };
    },
  };
}
