import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '@/constants/languages';
import widgetNames from '@/services/widgets/widgetNames.json';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

/** Each permission, without its `android.permission.` prefix, and what needs it. */
const EXPECTED_PERMISSIONS = {
  ACCESS_COARSE_LOCATION: 'Adding the current place',
  ACCESS_FINE_LOCATION: 'Adding the current place',
  ACCESS_NETWORK_STATE: 'Resuming sync when the network returns',
  CAMERA: 'Taking a photo',
  DETECT_SCREEN_CAPTURE: 'expo-screen-capture, which fails at start-up without it on Android 14',
  INTERNET: 'Sync',
  MODIFY_AUDIO_SETTINGS: 'Song previews',
  POST_NOTIFICATIONS: 'Reminders',
  READ_CALENDAR: 'Calendar sync',
  RECEIVE_BOOT_COMPLETED: 'Rescheduling reminders after a restart',
  USE_BIOMETRIC: 'The app lock',
  USE_FINGERPRINT: 'The app lock before Android 9',
  VIBRATE: 'Haptics',
  WRITE_CALENDAR: 'Calendar sync',
  WRITE_EXTERNAL_STORAGE: 'Taking a photo before Android 10',
};

/** Maven dependencies have manifests too, but only a Gradle build downloads those. */
function readLibraryManifests(modulesDirectory: string): Promise<Manifest[]> {
  const packageNames = readdirSync(modulesDirectory).flatMap((name) =>
    name.startsWith('@')
      ? readdirSync(path.join(modulesDirectory, name)).map((child) => `${name}/${child}`)
      : name,
  );
  const manifestPaths = packageNames
    .map((name) => path.join(modulesDirectory, name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  return Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

function checkPermissions(applicationManifest: Manifest, libraryManifests: Manifest[]): void {
  const declarations = [applicationManifest, ...libraryManifests].flatMap(
    ({ manifest }) => manifest['uses-permission'] ?? [],
  );
  const names = new Set(declarations.map(({ $ }) => $['android:name']));
  for (const { $ } of applicationManifest.manifest['uses-permission'] ?? []) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  assert.deepEqual(
    [...names].map((name) => name.replace('android.permission.', '')).sort(),
    Object.keys(EXPECTED_PERMISSIONS).sort(),
  );
}

function checkWidgets(manifest: Manifest, mainDirectory: string): void {
  const { receiver = [] } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  assert.deepEqual(
    receiver.map(({ $ }) => $['android:name']),
    Object.values(widgetNames.android).map((name) => `.widget.${name}`),
  );
  for (const directory of ['values', ...LANGUAGES.map((language) => `values-b+${language}`)]) {
    const strings = readFileSync(path.join(mainDirectory, 'res', directory, 'strings.xml'), 'utf8');
    assert.match(strings, /name="widget_description"/, `${directory} has no widget description`);
  }
}

function checkShareTarget(manifest: Manifest): void {
  const filters = AndroidConfig.Manifest.getMainActivityOrThrow(manifest)['intent-filter'] ?? [];
  assert.deepEqual(
    filters.flatMap(({ action = [] }) => action.map(({ $ }) => $['android:name'])),
    ['MAIN', 'VIEW', 'SEND', 'SEND_MULTIPLE'].map((name) => `android.intent.action.${name}`),
  );
}

function checkNetworkAccess(manifest: Manifest, projectDirectory: string): void {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  assert.equal(application.$['android:usesCleartextTraffic'], undefined, 'The release allows cleartext HTTP');
  // expo-notifications links Firebase, which starts only if this file configures it.
  assert.ok(
    !existsSync(path.join(projectDirectory, 'android/app/google-services.json')),
    'Firebase is configured',
  );
}

function checkLinkedModules(projectDirectory: string): void {
  const output = execFileSync(
    'npx',
    ['expo-modules-autolinking', 'resolve', '--platform', 'android', '--json'],
    {
      cwd: projectDirectory,
      encoding: 'utf8',
    },
  );
  const modules: { packageName: string }[] = JSON.parse(output).modules;
  const packageNames = modules.map(({ packageName }) => packageName);
  assert.ok(packageNames.includes('recents-privacy'), 'modules/recents-privacy is not linked');
  assert.ok(
    !packageNames.includes('expo-widgets'),
    'expo-widgets is linked: its work-runtime-ktx 2.7.1 duplicates classes of the WorkManager that the Android widgets use',
  );
}

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const mainDirectory = path.join(projectDirectory, 'android/app/src/main');
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(mainDirectory, 'AndroidManifest.xml'),
  );
  checkPermissions(manifest, await readLibraryManifests(path.join(projectDirectory, 'node_modules')));
  checkWidgets(manifest, mainDirectory);
  checkShareTarget(manifest);
  checkNetworkAccess(manifest, projectDirectory);
  checkLinkedModules(projectDirectory);
  console.log('The Android project has the expected permissions, widgets, share target and modules.');
}
