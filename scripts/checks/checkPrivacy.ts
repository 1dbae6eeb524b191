// Generates the native projects and checks that no data can leave the phone,
// and that they have the entries which launch and capture depend on.
import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '@/scripts/node/createTemporaryDirectory';
import { readReleasePermissions } from './readReleasePermissions';
import { runExpo } from './runExpo';

const EXPECTED_PERMISSIONS = [
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MICROPHONE',
  'POST_NOTIFICATIONS',
  'RECORD_AUDIO',
  'VIBRATE',
];

const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'assets', 'plugins'];

// A copy, so that a developer's own android/ and ios/ stay untouched.
const projectDirectory = createTemporaryDirectory();

function generateNativeProjects(): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', projectDirectory, '--no-install']);
}

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function checkAndroid(): void {
  const permissions = readReleasePermissions(projectDirectory);
  assert.deepEqual(permissions, EXPECTED_PERMISSIONS);

  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /dataExtractionRules="@xml\/data_extraction_rules"/);
  assert.match(manifest, /android:foregroundServiceType="microphone"/);
  assert.match(manifest, /android:stopWithTask="false"/);
  assert.match(
    readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml'),
    /<cloud-backup>\s*<exclude[^]*<device-transfer>\s*<exclude/,
  );
  console.log(`Android release: no backup; ${permissions.join(', ')}`);
}

function checkIos(): void {
  assert.match(
    readProjectFile('ios/Zerobeat/AppDelegate.swift'),
    /isExcludedFromBackup = true/,
  );
  assert.doesNotMatch(
    readProjectFile('ios/Zerobeat/Zerobeat.entitlements'),
    /icloud|ubiquity/i,
  );
  const infoPlist = readProjectFile('ios/Zerobeat/Info.plist');
  assert.match(infoPlist, /UIApplicationSceneManifest/);
  assert.match(infoPlist, /NSMicrophoneUsageDescription/);
  assert.match(infoPlist, /UIBackgroundModes<\/key>\s*<array>\s*<string>audio/);
  console.log('iOS: Documents is excluded from backups; no iCloud entitlement');
}

generateNativeProjects();
checkAndroid();
checkIos();
