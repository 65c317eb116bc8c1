import { getDefaultConfig } from 'expo/metro-config.js';

const config = getDefaultConfig(import.meta.dirname);

export default {
  ...config,
  // The address is inlined into a cached transform, whose key ignores environment variables.
  cacheVersion: `${config.cacheVersion} ${process.env.EXPO_PUBLIC_API_URL}`,
};
