import type { ExpoConfig } from 'expo/config';

/** The two variants install side by side. APP_VARIANT selects one; a local build is never production. */
const VARIANTS = {
  development: { name: 'Seaward Dev', applicationId: 'app.seaward.mobile.dev', scheme: 'seaward-dev' },
  production: { name: 'Seaward', applicationId: 'app.seaward.mobile', scheme: 'seaward' },
};

const isProduction = process.env.APP_VARIANT === 'production';
const variant = isProduction ? VARIANTS.production : VARIANTS.development;
const apiUrl = process.env.API_URL;
const googleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

if (isProduction && !apiUrl?.startsWith('https://')) {
  throw new Error(`API_URL must be an https address in a production build, got "${apiUrl ?? ''}".`);
}

/** Apple's collected data types, each with whether it is linked to an account. None is used for tracking. */
const COLLECTED_DATA = {
  CrashData: false,
  EmailAddress: true,
  Name: true,
  UserID: true,
  DeviceID: true,
  OtherUserContent: true,
};

/** Apple's reason codes for the system APIs that React Native and the Expo modules call. */
const ACCESSED_APIS = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  DiskSpace: 'E174.1',
  SystemBootTime: '35F9.1',
};

const config: ExpoConfig = {
  name: variant.name,
  slug: 'seaward',
  version: '1.0.0',
  scheme: variant.scheme,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: variant.applicationId,
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: Object.entries(COLLECTED_DATA).map(([dataType, isLinked]) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: isLinked,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_APIS).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
  },
  android: {
    package: variant.applicationId,
    // Firebase's configuration, which Android needs to obtain a push token.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/images/icon-foreground.png',
      backgroundImage: './assets/images/icon-background.png',
      monochromeImage: './assets/images/icon-monochrome.png',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-dev-client', { addGeneratedScheme: !isProduction }],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Seaward uses your location once, when you tap Near me, to list the closest beaches. It stays on your phone and is not kept.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/images/icon-notification.png',
        color: '#076C8C',
        defaultChannel: 'morning-alerts',
        mode: isProduction ? 'production' : 'development',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 160,
        backgroundColor: '#F1F5F7',
        dark: { backgroundColor: '#06141D' },
      },
    ],
  ],
  experiments: { reactCompiler: true, typedRoutes: true },
  extra: { apiUrl, sentryDsn: process.env.SENTRY_DSN, hasGoogleMapsKey: Boolean(googleMapsApiKey) },
};

export default config;
