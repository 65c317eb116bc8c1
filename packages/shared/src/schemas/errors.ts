/** The error catalog. Codes are stable, because the app translates them. */
export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_cursor: 400,
  invalid_media: 400,
  code_invalid: 400,
  unauthenticated: 401,
  subscription_expired: 402,
  forbidden: 403,
  company_required: 403,
  member_removed: 403,
  not_found: 404,
  invite_not_found: 404,
  already_member: 409,
  last_admin: 409,
  media_conflict: 409,
  code_expired: 410,
  code_used: 410,
  code_attempts_exceeded: 410,
  invite_expired: 410,
  invite_used: 410,
  invite_revoked: 410,
  payload_too_large: 413,
  import_too_many_rows: 413,
  import_unreadable: 422,
  document_incomplete: 422,
  app_outdated: 426,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  mail_unavailable: 503,
  media_unavailable: 503,
  pdf_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export interface FieldError {
  field: string;
  message: string;
}

export interface ErrorResponse {
  code: ErrorCode;
  message: string;
  requestId: string;
  errors?: FieldError[];
}
