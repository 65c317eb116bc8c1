/**
 * Sent with every request and response. The server refuses an app that is too old by it, and the
 * app tells the server's responses from a captive portal's or a proxy's.
 */
export const PROTOCOL_HEADER = 'suindara-protocol';
export const PROTOCOL_VERSION = 1;
