const withAndroidSourceFile = require('./withAndroidSourceFile');

/** Permissions that the app does not use, each with what declares it. */
const UNUSED_PERMISSIONS = [
  'INTERNET', // Expo's template, expo-file-system
  'READ_EXTERNAL_STORAGE', // Expo's template, expo-file-system
  'WRITE_EXTERNAL_STORAGE', // Expo's template, expo-file-system
  'SYSTEM_ALERT_WINDOW', // Expo's template
  'MODIFY_AUDIO_SETTINGS', // expo-audio
  'ACCESS_NETWORK_STATE', // Media3, through expo-audio
  'READ_PHONE_STATE', // Implied by any library without a targetSdkVersion
];

const removals = UNUSED_PERMISSIONS.map(
  (name) =>
    `  <uses-permission android:name="android.permission.${name}" tools:node="remove" />`,
);

const RELEASE_MANIFEST = `<manifest
  xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
${removals.join('\n')}
</manifest>
`;

/**
 * Removes the unused permissions from release builds. `blockedPermissions`
 * would also affect debug builds, which need INTERNET to reach Metro.
 */
module.exports = function withAndroidReleasePermissions(config) {
  return withAndroidSourceFile(
    config,
    'release/AndroidManifest.xml',
    RELEASE_MANIFEST,
  );
};
