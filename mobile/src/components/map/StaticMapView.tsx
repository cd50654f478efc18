import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { Tap, Text } from '@/components/ui';
import { useMapText } from '@/i18n/map';
import { cameraAt, regionOf } from './camera';
import type { MapViewProps } from './types';

const SIZE = { width: 390, height: 844 };

/** The map with no tiles, gestures or animation: each marker is a plain button, and a move is instant. */
export function StaticMapView({
  ref,
  initialPosition,
  markers,
  userPosition,
  onSelect,
  onRegionChange,
}: MapViewProps) {
  const t = useMapText();
  const [position, moveTo] = useState(initialPosition);
  useImperativeHandle(ref, () => ({ moveTo }), []);
  useEffect(() => onRegionChange(regionOf({ ...cameraAt(position), ...SIZE })), [position, onRegionChange]);

  return (
    <View role="region" aria-label={t('map')}>
      {markers.map(({ key, label, onPress }) => (
        <Tap key={key} label={label} onPress={onPress ?? (() => onSelect(key))} />
      ))}
      {userPosition && <Text>{t('youAreHere')}</Text>}
    </View>
  );
}
