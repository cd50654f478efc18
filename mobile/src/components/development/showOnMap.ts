import type { DevelopmentArea } from '@apt/contract/api/development';
import { router } from 'expo-router';

const ZONE_ZOOM = 15;

export const showOnMap = ({ id, lat, lng }: DevelopmentArea, { withSheet = false } = {}): void =>
  router.navigate({
    pathname: '/',
    params: { lat, lng, zoom: ZONE_ZOOM, layer: 'development', ...(withSheet && { zone: id }) },
  });
