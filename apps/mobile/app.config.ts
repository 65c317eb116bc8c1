import type { ConfigContext } from 'expo/config';

/** Android and iOS block cleartext HTTP in release builds. */
const RELEASE_API_URL_PATTERN = /^https:\/\/[^\s/]+\S*$/;

/** Passes app.json through, and stops a release build that could not reach its server. */
export default function validateConfig({ config }: ConfigContext): ConfigContext['config'] {
  const apiUrl = String(process.env.EXPO_PUBLIC_API_URL ?? '');
  // scripts/build-web.ts sets BUILD_TARGET, because the web app calls its own origin.
  const isNativeRelease =
    process.env.NODE_ENV === 'production' && process.env.BUILD_TARGET !== 'web';
  if (isNativeRelease && !RELEASE_API_URL_PATTERN.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL is ${apiUrl ? `"${apiUrl}"` : 'not set'}: a release build needs the ` +
        "server's HTTPS address, such as https://suindara.example.com",
    );
  }
  return config;
}
