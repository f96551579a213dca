import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#2563EB';
const APPLICATION_ID = 'com.roostdesk.app';

const IOS_PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Roostdesk uses the camera for photos of tasks, tickets and assets.',
    NSPhotoLibraryUsageDescription:
      'Roostdesk adds the photos you choose to tasks, tickets and assets.',
  },
  hi: {
    NSCameraUsageDescription: 'Roostdesk कैमरे से काम, शिकायतों और सामान की फ़ोटो लेता है।',
    NSPhotoLibraryUsageDescription:
      'Roostdesk आपकी चुनी फ़ोटो को काम, शिकायतों और सामान के साथ जोड़ता है।',
  },
};

const apiBaseUrl = process.env.API_BASE_URL?.replace(/\/+$/, '');
if (!apiBaseUrl) {
  throw new Error(
    'API_BASE_URL is not set. Set it to the server URL, e.g. https://api.example.com',
  );
}
if (!/^https?:\/\//.test(apiBaseUrl)) {
  throw new Error(
    `API_BASE_URL must start with https:// (or http:// in development): ${apiBaseUrl}`,
  );
}

// Without SENTRY_DSN the app reports nothing, and a native build uploads no source maps.
const sentryDsn = process.env.SENTRY_DSN;
const sentryPlugins: NonNullable<ExpoConfig['plugins']> = [
  [
    '@sentry/react-native/expo',
    { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
  ],
];

const config: ExpoConfig = {
  name: 'Roostdesk',
  slug: 'roostdesk',
  scheme: 'roostdesk',
  version: '1.1.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  locales: { en: { ios: IOS_PERMISSION_TEXTS.en }, hi: { ios: IOS_PERMISSION_TEXTS.hi } },
  ios: { bundleIdentifier: APPLICATION_ID, infoPlist: { CFBundleAllowMixedLocalizations: true } },
  android: {
    package: APPLICATION_ID,
    // A backup would copy cached tenant data off the phone and restore an outdated outbox.
    allowBackup: false,
    // Expo's template requests it, and the app never draws over other apps.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: IOS_PERMISSION_TEXTS.en.NSCameraUsageDescription,
        photosPermission: IOS_PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    'expo-sqlite',
    'expo-font',
    ['expo-localization', { supportedLocales: ['en', 'hi'] }],
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 96,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#0B1220' },
      },
    ],
    ...(sentryDsn ? sentryPlugins : []),
  ],
  extra: { apiBaseUrl, sentryDsn },
};

export default config;
