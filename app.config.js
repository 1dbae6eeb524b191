const { version } = require('./package.json');

const APPLICATION_ID = 'app.zerobeat';
/** The theme's background, for the surfaces that the system draws. */
const BACKGROUND_COLOR = '#0D0D0D';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Zerobeat',
  slug: 'zerobeat',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      backgroundImage: './assets/images/adaptive-background.png',
      monochromeImage: './assets/images/adaptive-monochrome.png',
    },
  },
  plugins: [
    // An app built with Xcode 27 crashes at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-dev-client',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 200,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
    [
      'react-native-audio-api',
      {
        iosMicrophonePermission:
          'Zerobeat listens to the microphone or your radio adapter to decode Morse code. The audio stays on this phone.',
        androidFSTypes: ['microphone'],
        // Removal from Recents leaves the JS runtime and its capture running,
        // so the notification that shows and stops the capture must stay too.
        androidFSStopWithTask: false,
        androidPermissions: [
          'android.permission.RECORD_AUDIO',
          'android.permission.POST_NOTIFICATIONS',
          'android.permission.FOREGROUND_SERVICE',
          'android.permission.FOREGROUND_SERVICE_MICROPHONE',
        ],
      },
    ],
    './plugins/withAndroidReleasePermissions',
    './plugins/withAndroidTransferExclusion',
    './plugins/withIosBackupExclusion',
  ],
};
