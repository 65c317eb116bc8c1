import { hasErrorCode } from '@suindara/shared/api/api-error';

import errors from './en/errors';
import { i18n } from './i18n';

function isKnownCode(code: unknown): code is keyof typeof errors.codes {
  return typeof code === 'string' && code in errors.codes;
}

function getErrorCode(error: unknown): unknown {
  return error instanceof Object && 'code' in error ? error.code : undefined;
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
  return translateErrorCode(getErrorCode(error));
}

/** `translateError` for a caught error. It logs one without a known code, which the text hides. */
export function reportError(error: unknown): string {
  if (!isKnownCode(getErrorCode(error))) console.error(error);
  return translateError(error);
}
