import axios, {
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import { type ErrorCode, STATUS_BY_ERROR_CODE } from '@suindara/shared/schemas/errors';
import { PROTOCOL_HEADER, PROTOCOL_VERSION } from '@suindara/shared/schemas/protocol';

/** Stands between a device and the server. `forward` delivers the request. */
export type Interceptor = (
  config: InternalAxiosRequestConfig,
  forward: () => ReturnType<AxiosAdapter>,
) => ReturnType<AxiosAdapter>;

export const dropRequest: Interceptor = () => Promise.reject(new Error('the request timed out'));

export const dropResponse: Interceptor = async (config, forward) => {
  await forward();
  return dropRequest(config, forward);
};

export const duplicateRequest: Interceptor = async (_config, forward) => {
  const [, response] = await Promise.all([forward(), forward()]);
  return response;
};

export const respondAsCaptivePortal: Interceptor = async (config) => ({
  config,
  status: 200,
  statusText: 'OK',
  headers: { 'content-type': 'application/json' },
  data: '{"results":[],"login":"required"}',
});

export function respondWithError(code: ErrorCode, headers = {}): Interceptor {
  const body = JSON.stringify({ code, message: code, requestId: 'test' });
  return async (config) => ({
    config,
    status: STATUS_BY_ERROR_CODE[code],
    statusText: '',
    headers: { [PROTOCOL_HEADER]: String(PROTOCOL_VERSION), ...headers },
    data: config.responseType === 'arraybuffer' ? Buffer.from(body) : body,
  });
}

/** One device's connection to the server. */
export class FaultyNetwork {
  /** The URL of every request that the device has sent. */
  requestUrls: string[] = [];
  /** Sees each response of the server before an interceptor does. */
  onResponse?: (response: AxiosResponse) => void;
  private rules: { urlPrefix: string; interceptor: Interceptor; remainingCount: number }[] = [];

  constructor(private readonly transport: AxiosAdapter = axios.getAdapter('http')) {}

  readonly adapter: AxiosAdapter = (config) => {
    const { url = '' } = config;
    const forward = async () => {
      const response = await this.transport(config);
      this.onResponse?.(response);
      return response;
    };
    this.requestUrls.push(url);
    const rule = this.rules.find(
      (item) => item.remainingCount > 0 && url.startsWith(item.urlPrefix),
    );
    if (!rule) return forward();
    rule.remainingCount--;
    return rule.interceptor(config, forward);
  };

  interceptNextRequest(urlPrefix: string, interceptor: Interceptor) {
    this.rules.push({ urlPrefix, interceptor, remainingCount: 1 });
  }

  interceptRequests(urlPrefix: string, interceptor: Interceptor) {
    this.rules.push({ urlPrefix, interceptor, remainingCount: Infinity });
  }

  clearFaults() {
    this.rules = [];
  }
}
