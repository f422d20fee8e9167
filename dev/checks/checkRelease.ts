/** Checks that the release configuration and bundles keep all data on the device. */

import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from '@/dev/runExpo';

const OUTPUT_DIRECTORY = path.resolve('output/release');
const PLATFORMS = ['ios', 'android'] as const;
const MIN_DATABASE_SIZE_MB = 256;
const BLOCKED_PERMISSIONS = [
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
];

interface XmlElement {
  $: Record<string, string>;
}

interface NativeConfig {
  ios: { infoPlist: { LSApplicationQueriesSchemes: string[] } };
  android: {
    gradleProperties: { key?: string; value?: string }[];
    manifest: {
      manifest: {
        application: XmlElement[];
        'uses-permission': XmlElement[];
        queries: { intent?: { action: XmlElement[]; data?: XmlElement[] }[] }[];
      };
    };
  };
}

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string; ext: string }[] }>;
}

function checkNativeConfig({ ios, android }: NativeConfig): void {
  const { manifest } = android.manifest;
  assert.equal(manifest.application[0]?.$['android:allowBackup'], 'false');

  for (const permission of BLOCKED_PERMISSIONS) {
    const element = manifest['uses-permission'].find(
      ({ $ }) => $['android:name'] === `android.permission.${permission}`,
    );
    assert.equal(element?.$['tools:node'], 'remove', `${permission} is not blocked`);
  }

  const mailtoIntent = manifest.queries
    .flatMap(({ intent = [] }) => intent)
    .find(({ data }) => data?.[0]?.$['android:scheme'] === 'mailto');
  assert.equal(mailtoIntent?.action[0]?.$['android:name'], 'android.intent.action.VIEW');
  assert.deepEqual(ios.infoPlist.LSApplicationQueriesSchemes, ['mailto']);

  const databaseSize = android.gradleProperties.find(
    ({ key }) => key === 'AsyncStorage_db_size_in_MB',
  );
  assert.ok(
    Number(databaseSize?.value) >= MIN_DATABASE_SIZE_MB,
    `The database cap is ${databaseSize?.value} MB`,
  );
}

function readOutputJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf-8'));
}

function checkBundle(platform: (typeof PLATFORMS)[number]): void {
  const files = readOutputJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  assert.ok(files, `The export has no ${platform} bundle`);

  const { sources } = readOutputJson<{ sources: string[] }>(`${files.bundle}.map`);
  assert.ok(sources.includes('/app/App.tsx'), 'Source paths are not relative to the project root');
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|bench)\//.test(source)),
    [],
  );

  const fontPaths = files.assets
    .filter(({ ext }) => ext === 'ttf')
    .map((asset) => path.join(OUTPUT_DIRECTORY, asset.path));
  const iconFont = readFileSync(
    require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf'),
  );
  assert.deepEqual(
    fontPaths.map((fontPath) => iconFont.equals(readFileSync(fontPath))),
    [true],
    'Ionicons is not the only bundled font',
  );

  const { size } = statSync(path.join(OUTPUT_DIRECTORY, files.bundle));
  console.log(`${platform}: ${size} bytes of Hermes bytecode from ${sources.length} modules`);
}

checkNativeConfig(
  JSON.parse(runExpo('config', '--type', 'introspect', '--json'))._internal.modResults,
);
runExpo(
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
);
PLATFORMS.forEach(checkBundle);
console.log('The release configuration and bundles pass.');
