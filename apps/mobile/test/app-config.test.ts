import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { afterEach, beforeAll, describe, expect, it, vi } from 'vitest';

import validateConfig from '../app.config';
import englishTexts from '../assets/locales/en.json';
import portugueseTexts from '../assets/locales/pt-BR.json';

describe('a release build', () => {
  afterEach(() => vi.unstubAllEnvs());

  function loadReleaseConfig(apiUrl) {
    vi.stubEnv('NODE_ENV', 'production');
    vi.stubEnv('EXPO_PUBLIC_API_URL', apiUrl);
    return validateConfig({ config: { name: 'Suindara' } });
  }

  it.each([undefined, '', '/', 'suindara.example.com', 'http://suindara.example.com'])(
    'fails when the API address is %j',
    (apiUrl) => expect(() => loadReleaseConfig(apiUrl)).toThrow(/EXPO_PUBLIC_API_URL.*HTTPS/),
  );

  it.each([
    ['https://suindara.example.com', undefined],
    ['/', 'web'],
  ])('accepts the API address %j when BUILD_TARGET is %j', (apiUrl, buildTarget) => {
    vi.stubEnv('BUILD_TARGET', buildTarget);
    expect(loadReleaseConfig(apiUrl)).toEqual({ name: 'Suindara' });
  });
});

describe('the generated native projects', () => {
  let android, ios;

  beforeAll(async () => {
    const { stdout } = await promisify(execFile)(
      'expo',
      ['config', '--type', 'introspect', '--json'],
      {
        cwd: path.join(import.meta.dirname, '..'),
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      },
    );
    ({ android, ios } = JSON.parse(stdout)._internal.modResults);
  });

  it('request only the Android permissions in use', () => {
    const maxSdkVersionsByPermission = android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => [$['android:name'], $['android:maxSdkVersion'] ?? null]);

    expect(Object.fromEntries(maxSdkVersionsByPermission)).toEqual({
      'android.permission.CAMERA': null,
      'android.permission.INTERNET': null,
      'android.permission.VIBRATE': null,
      'android.permission.WRITE_EXTERNAL_STORAGE': '28',
    });
  });

  it('have a text in both languages for each iOS permission', () => {
    const expectedKeys = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

    for (const texts of [ios.infoPlist, englishTexts.ios, portugueseTexts.ios]) {
      expect(
        Object.keys(texts)
          .filter((key) => key.endsWith('UsageDescription'))
          .sort(),
      ).toEqual(expectedKeys);
    }
  });

  it('raise the size limit of AsyncStorage on Android', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '1024',
    });
  });
});
