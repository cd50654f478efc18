import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.aptprice.tracker';
const BRAND_GROUND = '#FF5A1F';
const MARK = './assets/brand/mark.png';
const ICON = './assets/brand/icon.png';

const config: ExpoConfig = {
  name: 'Apartment Price Tracker',
  slug: 'apartment-price-tracker',
  version: '1.0.0',
  scheme: 'aptprice',
  icon: ICON,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  locales: {
    ko: {
      ios: {
        CFBundleDisplayName: '아파트 실거래가',
        NSLocationWhenInUseUsageDescription: '현재 위치와 주변 아파트를 지도에 보여드려요.',
      },
      android: { app_name: '아파트 실거래가' },
    },
  },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: MARK, monochromeImage: MARK, backgroundColor: BRAND_GROUND },
    // Location and notifications are added by their modules.
    permissions: ['android.permission.CALL_PHONE'],
    // Expo's template and modules would add these, which the app never uses.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'RECEIVE_BOOT_COMPLETED',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', lang: 'ko', favicon: ICON },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-localization',
    ['expo-splash-screen', { image: MARK, imageWidth: 240, backgroundColor: BRAND_GROUND }],
    ['expo-notifications', { icon: MARK, color: BRAND_GROUND }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Shows your position and nearby apartments on the map.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
  experiments: { typedRoutes: true },
  extra: { apiUrl: process.env.API_URL, apiPort: process.env.API_PORT },
};

export default config;
