import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

let android, ios;

function runExpoCommand(script, ...args) {
  const output = execFileSync(process.execPath, [require.resolve(`expo/bin/${script}`), ...args, '--json'], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(output);
}

/** Gradle merges the manifests of autolinked libraries into the app's; introspection shows only the app's. */
function getLibraryPermissions() {
  const { modules } = runExpoCommand('autolinking', 'resolve', '--platform', 'android');
  const { dependencies } = runExpoCommand('autolinking', 'react-native-config', '--platform', 'android');
  const projects = [
    ...modules.flatMap((expoModule) => expoModule.projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ];
  return projects
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((manifestPath) => readFileSync(manifestPath, 'utf8').match(/<uses-permission[^>]+>/g) ?? [])
    .map((element) => /android:name="(.+?)"/.exec(element)[1]);
}

beforeAll(() => {
  ({ android, ios } = runExpoCommand('cli', 'config', '--type', 'introspect')._internal.modResults);
});

test("Android's AsyncStorage limit is 1024 MB", () => {
  expect(android.gradleProperties.filter(({ key }) => key === 'AsyncStorage_db_size_in_MB')).toMatchObject([
    { type: 'property', value: '1024' },
  ]);
});

test('Android requests only network access, network state and vibration', () => {
  const declarations = android.manifest.manifest['uses-permission'].map((element) => element.$);
  const permissions = new Set(getLibraryPermissions());
  for (const { 'android:name': name, 'tools:node': mergeRule } of declarations) {
    if (mergeRule === 'remove') permissions.delete(name);
    else permissions.add(name);
  }

  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('iOS requests no permission and no entitlement', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  expect(ios.entitlements).toEqual({});
});

test("Android's cloud backup is off", () => {
  expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('Android does not mirror the layout on a right-to-left phone', () => {
  const resource = android.strings.resources.string.find(
    ({ $ }) => $.name === 'ExpoLocalization_supportsRTL',
  );

  expect(resource._).toBe('false');
});
