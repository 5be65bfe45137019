import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dependencies } from '../package.json';

const FIREBASE_FILES = ['google-services.json', 'GoogleService-Info.plist'];
const FIREBASE_PACKAGES = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];
const PERMISSION_PATTERN = /<uses-permission\s+android:name="([^"]+)"/g;

function runExpoTool(command: string, firebaseFiles: string[]) {
  const directory = mkdtempSync(path.join(tmpdir(), 'saltline-firebase-'));
  try {
    for (const file of firebaseFiles)
      writeFileSync(path.join(directory, file), '<plist><dict/></plist>');
    const env = { ...process.env, FIREBASE_CONFIG_DIRECTORY: directory };
    return JSON.parse(
      execFileSync('npx', [...command.split(' '), '--json'], { env, encoding: 'utf8' }),
    );
  } finally {
    rmSync(directory, { recursive: true });
  }
}

function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(PERMISSION_PATTERN)])
    .map(([, permission]) => permission);
}

/** Merges as Gradle does: the app's manifest adds to, and removes from, those of the libraries. */
function listMergedPermissions(manifest) {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions].map((name) => name.replace('android.permission.', '')).sort();
}

describe('the native projects', () => {
  const { android, ios } = runExpoTool('expo config --type introspect', [])._internal.modResults;

  it('declare only the Android permissions that are used', () => {
    expect(listMergedPermissions(android.manifest.manifest)).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'health.READ_BLOOD_PRESSURE',
      'health.READ_HEALTH_DATA_HISTORY',
      'health.READ_HEART_RATE',
      'health.READ_STEPS',
      'health.READ_WEIGHT',
    ]);
  });

  it('explain each iOS permission', () => {
    const descriptions = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('photograph meals'),
      NSHealthShareUsageDescription: expect.stringContaining('reads blood pressure'),
      NSHealthUpdateUsageDescription: expect.stringContaining('does not add'),
      NSLocalNetworkUsageDescription: expect.stringContaining('development servers'),
      NSMicrophoneUsageDescription: expect.stringContaining('say a blood pressure reading'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('meal photos'),
      NSSpeechRecognitionUsageDescription: expect.stringContaining('into numbers'),
    });
  });

  it('allow plain HTTP on iOS only in the local network', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
  });

  it('allow the background sweep on iOS', () => {
    expect(ios.infoPlist.UIBackgroundModes).toContain('processing');
  });
});

describe.each([
  { title: 'with', files: FIREBASE_FILES, expectedPackages: FIREBASE_PACKAGES },
  { title: 'without', files: [], expectedPackages: [] },
])('a build $title Firebase files', ({ files, expectedPackages }) => {
  it('has the matching config plugins', () => {
    const { plugins } = runExpoTool('expo config --type introspect', files);

    expect(FIREBASE_PACKAGES.filter((name) => plugins.flat().includes(name))).toEqual(
      expectedPackages,
    );
  });

  it('links the matching native modules', () => {
    const linked = runExpoTool('expo-modules-autolinking react-native-config', files).dependencies;

    expect(FIREBASE_PACKAGES.filter((name) => name in linked)).toEqual(expectedPackages);
  });
});
