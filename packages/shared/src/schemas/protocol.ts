/**
 * Sent with every request and response. The server refuses an app that is too old by it, and the
 * app tells the server's responses from a captive portal's or a proxy's.
 */
export const PROTOCOL_HEADER = 'suindara-protocol';
export const PROTOCOL_VERSION = 1;

/**
 * The id of the company whose data the device holds. A user can leave one company and join
 * another on a second device; the header keeps the first device's queue out of the new company.
 */
export const COMPANY_HEADER = 'suindara-company';
