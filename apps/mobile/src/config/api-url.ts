/** The server's address without a trailing slash. The web build sets `/`, its own origin. */
export function getApiUrl(): string {
  const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof apiUrl !== 'string' || !apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
  }
  return apiUrl.replace(/\/+$/, '');
}
