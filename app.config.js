const { version } = require('./package.json');

const APPLICATION_ID = 'app.zerobeat';
/** The theme's background, for the surfaces that the system draws. */
const BACKGROUND_COLOR = '#0D0D0D';

const ADIF_TYPE_IDENTIFIER = 'org.adif.adi';
/** Android has no type for ADIF, so it reports a log as an unknown binary file. */
const OPENED_MIME_TYPES = [
  'audio/*',
  'video/*',
  'application/ogg',
  'application/octet-stream',
];

/** Describes a file type that iOS may not know. */
function declareType(identifier, parentIdentifier, extensions) {
  return {
    UTTypeIdentifier: identifier,
    UTTypeConformsTo: [parentIdentifier],
    UTTypeTagSpecification: { 'public.filename-extension': extensions },
  };
}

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
    infoPlist: {
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Audio, video or ADIF log',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: [
            'public.audio',
            'public.movie',
            ADIF_TYPE_IDENTIFIER,
          ],
        },
      ],
      // iOS then passes a copy, which the app deletes.
      LSSupportsOpeningDocumentsInPlace: false,
      UTImportedTypeDeclarations: [
        declareType(ADIF_TYPE_IDENTIFIER, 'public.plain-text', ['adi', 'adif']),
        declareType('org.xiph.ogg-audio', 'public.audio', [
          'ogg',
          'oga',
          'opus',
        ]),
        declareType('org.webmproject.webm', 'public.movie', ['webm']),
        declareType('org.matroska.mkv', 'public.movie', ['mkv']),
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    intentFilters: [
      // expo-dev-client adds its scheme here; its links have no MIME type.
      { action: 'VIEW', category: ['DEFAULT', 'BROWSABLE'] },
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        // Mail apps report a log as text. Under Share that type means no file.
        data: [...OPENED_MIME_TYPES, 'text/plain'].map((mimeType) => ({
          scheme: 'content',
          mimeType,
        })),
      },
    ],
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
    [
      'expo-sharing',
      { android: { enabled: true, singleShareMimeTypes: OPENED_MIME_TYPES } },
    ],
    './plugins/withAndroidIncomingIntents',
    './plugins/withAndroidReleasePermissions',
    './plugins/withAndroidTransferExclusion',
    './plugins/withIosBackupExclusion',
  ],
};
