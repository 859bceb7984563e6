import { withEntitlementsPlist } from 'expo/config-plugins';
import { version } from './package.json';

const APP_ID = process.env.MOSQUE_BROADCAST_APP_ID ?? 'org.mosquebroadcast.app';
const BRAND_GREEN = '#0B3B2E';

// What iOS shows on the home screen and in its permission prompts. Android words its own prompts.
const SYSTEM_TEXTS = {
  en: {
    CFBundleDisplayName: 'Mosque Broadcast',
    NSMicrophoneUsageDescription:
      'The microphone carries your voice to the mosque when you go live, and makes your recordings.',
    NSLocationWhenInUseUsageDescription:
      'Your location is read once, to work out the prayer times of the mosque.',
  },
  ar: {
    CFBundleDisplayName: 'بث المسجد',
    NSMicrophoneUsageDescription:
      'يُستخدم الميكروفون لنقل صوتك إلى المسجد أثناء البث المباشر ولإنشاء تسجيلاتك.',
    NSLocationWhenInUseUsageDescription: 'يُقرأ موقعك مرة واحدة لحساب مواقيت الصلاة في المسجد.',
  },
};

const ANDROID_LIVE_PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_MICROPHONE',
  'android.permission.POST_NOTIFICATIONS',
];

// Expo's template and the push half of expo-notifications ask for these, and the app uses none of them.
const ANDROID_UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'com.google.android.c2dm.permission.RECEIVE',
];

/** The app's notifications are all local, and a free Apple account cannot sign an app that claims push. */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

export default {
  name: SYSTEM_TEXTS.en.CFBundleDisplayName,
  slug: 'mosque-broadcast',
  scheme: 'mosque-broadcast',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  // The Opus encoder is a C++ TurboModule.
  newArchEnabled: true,
  icon: './assets/icon.png',
  locales: {
    en: { ios: SYSTEM_TEXTS.en, android: { app_name: SYSTEM_TEXTS.en.CFBundleDisplayName } },
    ar: { ios: SYSTEM_TEXTS.ar, android: { app_name: SYSTEM_TEXTS.ar.CFBundleDisplayName } },
  },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // Local networking is how a development build reaches Metro. The app's own client refuses it in a release.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_GREEN },
    allowBackup: false,
    blockedPermissions: ANDROID_UNUSED_PERMISSIONS,
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png', themeColor: BRAND_GREEN },
  extra: {
    sentryDsn: process.env.MOSQUE_BROADCAST_SENTRY_DSN,
    serverUrl: process.env.MOSQUE_BROADCAST_SERVER_URL,
  },
  plugins: [
    withoutPush,
    'expo-asset',
    'expo-font',
    ['expo-av', { microphonePermission: SYSTEM_TEXTS.en.NSMicrophoneUsageDescription }],
    // Debug builds switch plain HTTP back on in a manifest of their own.
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    // No `supportsRTL`: at each start it would put the phone's direction in place of the one that the user chose.
    ['expo-localization', { supportedLocales: Object.keys(SYSTEM_TEXTS) }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: SYSTEM_TEXTS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_GREEN },
    ],
    [
      'react-native-audio-api',
      {
        iosBackgroundMode: true,
        androidForegroundService: true,
        // Otherwise swiping the app away would take the microphone with no word to the speaker.
        androidFSStopWithTask: false,
        androidFSTypes: ['microphone'],
        androidPermissions: ANDROID_LIVE_PERMISSIONS,
        // Both would download prebuilt libraries, a second libopus among them.
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
  ],
};
