/** The server answers these paths and everything below them. `*` is one path segment. */
const SERVER_PATHS = [
  '/auth',
  '/clients/*/activity-report',
  '/clients/import-preview',
  '/companies',
  '/exports',
  '/health',
  '/invites',
  '/logos',
  '/me',
  '/members',
  '/orders/*/documents/*',
  '/photos',
  '/signatures',
  '/sync/*',
  '/verify',
];

/**
 * Matches the navigations that the service worker leaves to the network. Workbox tests the path
 * together with the query string, and Express routes ignore case.
 */
export function createServerPathPattern(additionalPaths: readonly string[] = []): RegExp {
  const alternatives = [...SERVER_PATHS, ...additionalPaths].join('|').replaceAll('*', '[^/?]+');
  return new RegExp(`^(${alternatives})([/?]|$)`, 'i');
}
