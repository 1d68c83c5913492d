// Exports the production iOS and Android bundles, and fails if they or the native configuration hold anything unexpected.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PROJECT_SOURCE_PATTERN = /^\/(index\.ts|package\.json|src\/|assets\/|server\/src\/domain\/)/;
const DEV_TEXT_PATTERN = /tendfold\.test|Test logins|\/dev\/(sessions|logins|push)/;
// The app's own manifest; the build merges the libraries' into it. The storage permissions end with Android 12.
const EXPECTED_ANDROID_PERMISSIONS = [
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];
const EXPECTED_IOS_PURPOSE_KEYS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

type ManifestPermission = { $: { 'android:name': string; 'tools:node'?: string } };
type ModResults = {
  android: {
    manifest: { manifest: { 'uses-permission': ManifestPermission[] } };
    gradleProperties: { key?: string }[];
  };
  ios: { infoPlist: Record<string, unknown> };
};

function runExpo(commandArguments: string[]): string {
  const environment = {
    EXPO_PUBLIC_API_URL: 'https://api.example.com',
    ...process.env,
    EXPO_NO_TELEMETRY: '1',
  };
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    env: environment,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  assert(mapName, `${directory} has no source map`);
  const mapPath = path.join(directory, mapName);
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };
  const projectSources = sources.filter(
    (source) => source.startsWith('/') && !source.includes('node_modules'),
  );

  assert(projectSources.includes('/src/App.tsx'), `${mapPath} does not list /src/App.tsx`);
  assert.deepEqual(
    projectSources.filter((source) => !PROJECT_SOURCE_PATTERN.test(source)),
    [],
    `The ${platform} bundle has non-production modules`,
  );
  assert(
    !DEV_TEXT_PATTERN.test(readFileSync(mapPath.replace(/\.map$/, ''), 'utf8')),
    `The ${platform} bundle has dev text`,
  );
  console.log(`${platform}: ${projectSources.length} project modules, none from dev/`);
}

function checkNativeConfiguration(): void {
  const { _internal } = JSON.parse(runExpo(['config', '--type', 'introspect', '--json'])) as {
    _internal: { modResults: ModResults };
  };
  const { android, ios } = _internal.modResults;
  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.deepEqual(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    EXPECTED_IOS_PURPOSE_KEYS,
  );
  assert(
    android.gradleProperties.some(({ key }) => key === 'AsyncStorage_db_size_in_MB'),
    'AsyncStorage_db_size_in_MB is not set',
  );
  console.log('Native configuration: only the expected permissions');
}

checkNativeConfiguration();
runExpo([
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--source-maps',
  '--no-bytecode',
  '--output-dir',
  OUTPUT_DIRECTORY,
]);
checkBundle('ios');
checkBundle('android');
