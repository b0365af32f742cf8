import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const TEXT_RECOGNIZERS = ['@react-native-ml-kit/text-recognition', 'expo-text-extractor'];
const IOS_PROMPT_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryAddUsageDescription'];

interface XmlElement {
  $: Record<string, string>;
}

interface IntrospectedConfig {
  locales: Record<'en' | 'zh-Hans', string>;
  _internal: {
    modResults: {
      android: { manifest: { manifest: Record<'uses-permission' | 'application', XmlElement[]> } };
      ios: Record<'infoPlist' | 'entitlements', Record<string, unknown>>;
    };
  };
}

function runJsonCommand<Output>(command: string, variant = ''): Output {
  const env = { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return JSON.parse(
    execSync(`npx ${command} --json`, { cwd: ROOT_DIRECTORY, env, encoding: 'utf8' }),
  );
}

function introspectConfig(variant?: string): IntrospectedConfig {
  return runJsonCommand('expo config --type introspect', variant);
}

/** The Podfile resolves Expo modules for `apple`, and React Native libraries for `ios`. */
function listLinkedPackages(platform: 'ios' | 'android'): string[] {
  const { modules } = runJsonCommand<{ modules: { packageName: string }[] }>(
    `expo-modules-autolinking resolve --platform ${platform === 'ios' ? 'apple' : platform}`,
  );
  const { dependencies } = runJsonCommand<{ dependencies: object }>(
    `expo-modules-autolinking react-native-config --platform ${platform}`,
  );
  return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
}

function readLibraryPermissions(packageName: string): string[] {
  const packageDirectory = path.join(ROOT_DIRECTORY, 'node_modules', packageName);
  const manifestPath = path.join(packageDirectory, 'android/src/main/AndroidManifest.xml');
  const manifest = existsSync(manifestPath) ? readFileSync(manifestPath, 'utf8') : '';
  return manifest.match(/(?<=<uses-permission[^>]*android:name=")[^"]+/g) ?? [];
}

const config = introspectConfig();
const { android, ios } = config._internal.modResults;
const linkedPackages = { ios: listLinkedPackages('ios'), android: listLinkedPackages('android') };

/** Merges the libraries' manifests into the app's, as the Android build does. */
function listAndroidPermissions({ _internal }: IntrospectedConfig): string[] {
  const permissions = new Set(linkedPackages.android.flatMap(readLibraryPermissions));
  for (const element of _internal.modResults.android.manifest.manifest['uses-permission']) {
    const name = element.$['android:name']!;
    if (element.$['tools:node'] === 'remove') permissions.delete(name);
    else permissions.add(name);
  }
  return [...permissions].map((name) => name.replace('android.permission.', '')).sort();
}

function readLocale(locale: 'en' | 'zh-Hans'): Record<'ios' | 'android', Record<string, string>> {
  return JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, config.locales[locale]), 'utf8'));
}

describe('the Android configuration', () => {
  it('has no INTERNET, microphone, photo-read or activity permission', () => {
    expect(listAndroidPermissions(config)).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('has INTERNET in a development build', () => {
    expect(listAndroidPermissions(introspectConfig('development'))).toContain('INTERNET');
  });

  it('turns cloud backup off', () => {
    expect(android.manifest.manifest.application[0]?.$['android:allowBackup']).toBe('false');
  });
});

describe('the iOS configuration', () => {
  it('has no push entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('has prompts only for the camera and for adding photos', () => {
    // A build phase of expo-dev-client removes the local network prompt from a release build.
    const { NSLocalNetworkUsageDescription, ...releaseInfoPlist } = ios.infoPlist;

    const promptKeys = Object.keys(releaseInfoPlist).filter((key) => /UsageDescription$/.test(key));

    expect(promptKeys.sort()).toEqual(IOS_PROMPT_KEYS);
  });

  it.each(IOS_PROMPT_KEYS)('has %s in English and Chinese', (key) => {
    expect(readLocale('en').ios[key]).toBe(ios.infoPlist[key]);
    expect(readLocale('zh-Hans').ios[key]).toMatch(/^银盐柜/);
  });
});

describe('both platforms', () => {
  it.each([
    ['android', '@react-native-ml-kit/text-recognition'],
    ['ios', 'expo-text-extractor'],
  ] as const)('link one text recognizer: on %s, %s', (platform, expectedPackage) => {
    const recognizers = TEXT_RECOGNIZERS.filter((name) => linkedPackages[platform].includes(name));

    expect(recognizers).toEqual([expectedPackage]);
  });

  it('have the Chinese app name', () => {
    expect(readLocale('zh-Hans')).toMatchObject({
      ios: { CFBundleDisplayName: '银盐柜' },
      android: { app_name: '银盐柜' },
    });
  });
});
