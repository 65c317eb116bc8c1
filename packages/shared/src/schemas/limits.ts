export const MAX_SHORT_TEXT_LENGTH = 200;
export const MAX_ADDRESS_LENGTH = 500;
export const MAX_LONG_TEXT_LENGTH = 4000;
export const MAX_LIST_LENGTH = 30;

export const MAX_PHOTOS_PER_ORDER = 10;
export const MAX_CHILD_ROWS_PER_TABLE = 1000;
export const MAX_WARRANTY_DAYS = 3650;
export const MAX_EQUIPMENT_QUANTITY = 100_000;
export const MAX_STATION_NUMBER = 9999;

export const MAX_OPERATIONS_PER_PUSH = 1000;
export const MAX_PUSH_BYTES = 5 * 1024 * 1024;
export const MAX_MEDIA_BYTES = 5 * 1024 * 1024;
export const MAX_MEDIA_PIXELS = 25_000_000;

/** A page ends with the row that reaches this size. */
export const MAX_PULL_PAGE_BYTES = 2 * 1024 * 1024;
/** A device parses a page in one task, during which it answers no input. */
export const MAX_PULL_PAGE_ORDERS = 100;
export const MAX_PULL_PAGE_ROWS = 2500;

export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const INVITE_LIFETIME_DAYS = 7;
export const TRIAL_DAYS = 7;
/** Days for which field work is still taken after a subscription expires or a member is removed. */
export const GRACE_PERIOD_DAYS = 7;
