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

const config: ExpoConfig = {
  name: variant.name,
  slug: 'seaward',
  version: '1.0.0',
  scheme: variant.scheme,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: variant.applicationId, supportsTablet: false },
  android: { package: variant.applicationId },
  plugins: [
    'expo-router',
    ['expo-secure-store', { faceIDPermission: false }],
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
  ],
  experiments: { reactCompiler: true, typedRoutes: true },
  extra: { apiUrl, hasGoogleMapsKey: Boolean(googleMapsApiKey) },
};

export default config;
