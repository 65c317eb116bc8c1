import { hasErrorCode } from '@suindara/shared/api/api-error';

import errors from './en/errors';
import { i18n } from './i18n';

function isKnownCode(code: unknown): code is keyof typeof errors.codes {
  return typeof code === 'string' && code in errors.codes;
}

/** The user's text for an API error code, an operation outcome code or a storage error code. */
export function translateErrorCode(code: unknown): string {
  return isKnownCode(code) ? i18n.t(`errors:codes.${code}`) : i18n.t('errors:unknown');
}

/** The user's text for a thrown value, chosen by its `code` property. */
export function translateError(error: unknown): string {
  if (hasErrorCode(error, 'rate_limited') && error.details.retryAfterSeconds) {
    return i18n.t('errors:retryAfter', { count: Math.ceil(error.details.retryAfterSeconds / 60) });
  }
  return translateErrorCode(error instanceof Object && 'code' in error ? error.code : undefined);
}
