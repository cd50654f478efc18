import type { ExpoConfig } from 'expo/config';

const LOCATION_REASON =
  '현재 위치와 주변 아파트를 지도에 표시합니다. Shows your position and nearby apartments on the map.';

const config: ExpoConfig = {
  name: 'Apartment Price Tracker',
  slug: 'apartment-price-tracker',
  version: '1.0.0',
  scheme: 'aptprice',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.aptprice.tracker', supportsTablet: true },
  android: { package: 'app.aptprice.tracker', permissions: ['android.permission.CALL_PHONE'] },
  web: { output: 'single', lang: 'ko' },
  plugins: ['expo-router', ['expo-location', { locationWhenInUsePermission: LOCATION_REASON }]],
  experiments: { typedRoutes: true },
  extra: { apiUrl: process.env.API_URL, apiPort: process.env.API_PORT },
};

export default config;
