import type { ExpoConfig } from 'expo/config';

const APP_ID = 'com.wheretoski.app';
const BACKGROUND_COLOR = { light: '#F3F6FA', dark: '#0B1522' };

const LOCATION_PERMISSION_TEXT = {
  en: 'Your approximate location is used to rank resorts by distance. It stays on this device.',
  de: 'Mit deinem ungefähren Standort werden Skigebiete nach Entfernung bewertet. Er bleibt auf diesem Gerät.',
  fr: 'Votre position approximative sert à classer les stations selon la distance. Elle reste sur cet appareil.',
  it: 'La tua posizione approssimativa serve a ordinare le località per distanza. Resta su questo dispositivo.',
  es: 'Tu ubicación aproximada se usa para ordenar las estaciones por distancia. No sale de este dispositivo.',
  'zh-Hans': '你的大致位置仅用于按距离为雪场排名，不会离开本设备。',
};

const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

const config: ExpoConfig = {
  name: 'Where to ski',
  slug: 'where-to-ski',
  scheme: 'wheretoski',
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  // react-native-maps crashes on Android if a map is mounted without a key.
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
  locales: Object.fromEntries(
    Object.entries(LOCATION_PERMISSION_TEXT).map(([languageTag, text]) => [
      languageTag,
      { ios: { NSLocationWhenInUseUsageDescription: text } },
    ]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      backgroundImage: './assets/images/adaptive-background.png',
      monochromeImage: './assets/images/adaptive-monochrome.png',
    },
    // Auto Backup would upload the user's notes to Google Drive.
    allowBackup: false,
    // Expo's template and the libraries' manifests request these by default.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    ['expo-localization', { supportedLocales: Object.keys(LOCATION_PERMISSION_TEXT) }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PERMISSION_TEXT.en,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 160,
        backgroundColor: BACKGROUND_COLOR.light,
        dark: { image: './assets/images/splash.png', backgroundColor: BACKGROUND_COLOR.dark },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
  ],
};

export default config;
