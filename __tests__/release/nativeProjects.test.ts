import {readFileSync, symlinkSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {AndroidConfig} from 'expo/config-plugins';
import {PROJECT_DIRECTORY} from './projectFiles';
import {createTemporaryCopy} from './temporaryCopy';

const GOOGLE_SERVICES_JSON = '{"project_info": {"project_id": "demo-release"}}';

const {directory, runCommand} = createTemporaryCopy([
  'app.config.ts',
  'assets',
  'package.json',
]);

function readGeneratedFile(filePath: string): string {
  return readFileSync(path.join(directory, filePath), 'utf8');
}

/** Returns the strings of the array that follows `key` in a property list of the iOS app. */
function readPlistArray(fileName: string, key: string): string[] {
  const [arrayXml = ''] =
    readGeneratedFile(`ios/Zuckerl/${fileName}`).match(
      new RegExp(`<key>${key}</key>.*?</array>`, 's'),
    ) ?? [];
  return [...(arrayXml.match(/(?<=<string>)[^<]+/g) ?? [])];
}

beforeAll(async () => {
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(directory, 'node_modules'),
  );
  writeFileSync(
    path.join(directory, 'google-services.json'),
    GOOGLE_SERVICES_JSON,
  );
  await runCommand('npx', ['expo', 'prebuild', '--no-install'], {
    CI: '1',
    ANDROID_GOOGLE_MAPS_API_KEY: 'maps-key',
    GOOGLE_SERVICES_FILE: './google-services.json',
    PASSKEY_DOMAIN: 'zuckerl.example',
  });
});

describe('Android project', () => {
  let manifest: AndroidConfig.Manifest.AndroidManifest;

  function listPermissions({isRemoved}: {isRemoved: boolean}): string[] {
    return (manifest.manifest['uses-permission'] ?? [])
      .filter(
        ({$: attributes}) =>
          (attributes['tools:node'] === 'remove') === isRemoved,
      )
      .map(({$: attributes}) => attributes['android:name'])
      .sort();
  }

  beforeAll(async () => {
    manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
      path.join(directory, 'android/app/src/main/AndroidManifest.xml'),
    );
  });

  // Gradle later merges in the libraries' permissions, such as POST_NOTIFICATIONS.
  it('declares exactly the expected permissions', () => {
    expect(listPermissions({isRemoved: false})).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  it('removes the unused permissions of its libraries', () => {
    expect(listPermissions({isRemoved: true})).toEqual([
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_SETTINGS',
    ]);
  });

  it('registers only the zuckerl URL scheme', () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toEqual([
      'zuckerl',
    ]);
  });

  it('takes the maps key from ANDROID_GOOGLE_MAPS_API_KEY', () => {
    expect(
      AndroidConfig.Manifest.getMainApplicationMetaDataValue(
        manifest,
        'com.google.android.geo.API_KEY',
      ),
    ).toBe('maps-key');
  });

  it('contains the file that GOOGLE_SERVICES_FILE names', () => {
    expect(readGeneratedFile('android/app/google-services.json')).toBe(
      GOOGLE_SERVICES_JSON,
    );
  });
});

describe('iOS project', () => {
  it('declares exactly the expected usage texts', () => {
    expect(
      readGeneratedFile('ios/Zuckerl/Info.plist').match(
        /NS\w+UsageDescription/g,
      ),
    ).toEqual([
      // A build phase of expo-dev-client removes this one from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  it.each([
    [
      'de',
      'Zuckerl zeigt dir mit deinem Standort Angebote in deiner Nähe. Er wird nicht gespeichert.',
    ],
    [
      'en',
      'Zuckerl uses your location to show offers near you. It is not stored.',
    ],
  ])('explains the location permission in %s', (language, expectedText) => {
    expect(
      readGeneratedFile(
        `ios/Zuckerl/Supporting/${language}.lproj/InfoPlist.strings`,
      ),
    ).toBe(`NSLocationWhenInUseUsageDescription = "${expectedText}";`);
  });

  it('registers the zuckerl URL scheme and its bundle id', () => {
    expect(readPlistArray('Info.plist', 'CFBundleURLSchemes')).toEqual([
      'zuckerl',
      'at.zuckerl.app',
    ]);
  });

  it('is associated with PASSKEY_DOMAIN', () => {
    expect(
      readPlistArray(
        'Zuckerl.entitlements',
        'com.apple.developer.associated-domains',
      ),
    ).toEqual(['webcredentials:zuckerl.example']);
  });

  it('has the push entitlement', () => {
    expect(readGeneratedFile('ios/Zuckerl/Zuckerl.entitlements')).toContain(
      '<key>aps-environment</key>',
    );
  });
});
