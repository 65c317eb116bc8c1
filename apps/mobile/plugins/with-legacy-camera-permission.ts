import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const PERMISSION_NAME = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = '28';

/**
 * expo-image-picker opens the camera on Android 9 and older only with the storage permission, so
 * the permission is limited to those versions instead of blocked.
 */
const withLegacyCameraPermission: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const attributes = {
      'android:name': PERMISSION_NAME,
      'android:maxSdkVersion': ANDROID_9_API_LEVEL,
      'tools:replace': 'android:maxSdkVersion',
    };
    manifest['uses-permission'] = [
      ...(manifest['uses-permission'] ?? []).filter(
        ({ $ }) => $['android:name'] !== PERMISSION_NAME,
      ),
      { $: attributes },
    ];
    return manifestConfig;
  });

export default withLegacyCameraPermission;
