import { ApiError } from '@suindara/shared/api/api-error';

/** `ok`, or the error code of the request. */
export async function getOutcome(request: Promise<unknown>): Promise<string> {
  try {
    await request;
    return 'ok';
  } catch (error) {
    if (error instanceof ApiError) return error.code;
    throw error;
  }
}

/** The number of requests by outcome. */
export async function countOutcomes(requests: Promise<unknown>[]) {
  const counts: Record<string, number> = {};
  for (const outcome of await Promise.all(requests.map(getOutcome))) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

export function repeatInParallel<Result>(
  count: number,
  sendRequest: (index: number) => Promise<Result>,
) {
  return Array.from({ length: count }, (_, index) => sendRequest(index));
}
