import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import type { ErrorResponse } from '../schemas/errors';
import { PROTOCOL_HEADER, PROTOCOL_VERSION } from '../schemas/protocol';
import { ApiError } from './api-error';

const REQUEST_TIMEOUT_MS = 30_000;
/** For bodies of several megabytes on a weak mobile connection. */
export const TRANSFER_TIMEOUT_MS = 120_000;

export interface HttpOptions {
  baseUrl: string;
  /** Replaces the transport; axios picks the platform's by default. */
  adapter?: AxiosAdapter;
}

/** Resolves with the response body and rejects with an ApiError. */
export type SendRequest = <Body = void>(config: AxiosRequestConfig) => Promise<Body>;

function readResponseBody<Body>({ status, headers, data }: AxiosResponse<unknown>): Body {
  if (!headers[PROTOCOL_HEADER]) {
    throw new ApiError(
      'unreachable',
      `response with status ${status} lacks the ${PROTOCOL_HEADER} header`,
    );
  }
  if (status < 400) return data as Body;
  const { code, message, errors } = (
    typeof data === 'object' && data && 'code' in data
      ? data
      : JSON.parse(new TextDecoder().decode(data as ArrayBuffer))
  ) as ErrorResponse;
  throw new ApiError(code, message, {
    status,
    fieldErrors: errors,
    retryAfterSeconds: Number(headers['retry-after']) || undefined,
  });
}

export function createRequestSender({ baseUrl, adapter }: HttpOptions): SendRequest {
  const client = axios.create({
    baseURL: baseUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: { [PROTOCOL_HEADER]: PROTOCOL_VERSION },
    responseType: 'json',
    // The API never redirects.
    maxRedirects: 0,
    // A truncated body must fail instead of resolving as a string.
    transitional: { silentJSONParsing: false },
    validateStatus: null,
  });
  return async (config) => {
    const response = await client.request(config).catch((error: unknown) => {
      throw new ApiError('unreachable', String(error));
    });
    return readResponseBody(response);
  };
}

/** Sends raw bytes, because multipart bodies are unreliable on phones. */
export function createUploadConfig(bytes: Uint8Array, mimeType: string): AxiosRequestConfig {
  return {
    method: 'POST',
    // axios sends a view's whole underlying buffer, so copy the view's range.
    data: new Uint8Array(bytes).buffer,
    headers: { 'Content-Type': mimeType },
    timeout: TRANSFER_TIMEOUT_MS,
  };
}

export async function downloadBytes(
  sendRequest: SendRequest,
  config: AxiosRequestConfig,
): Promise<Uint8Array> {
  const body = await sendRequest<ArrayBuffer>({
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
    ...config,
  });
  return new Uint8Array(body);
}
