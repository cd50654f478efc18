import { router, useLocalSearchParams } from 'expo-router';
import { startTransition, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ZoneSheet } from '@/components/development/ZoneSheet';
import { MapView } from '@/components/map/MapView';
import type { MapHandle, MapPosition, MapRegion } from '@/components/map/types';
import { AgeMark, Icon, RoundButton, TAB_BAR, Tap, Text } from '@/components/ui';
import { useMapText } from '@/i18n/map';
import { useIsRestored } from '@/store/deviceStore';
import { showLayer, useMapSettings } from '@/store/map';
import { floating } from '@/theme/elevation';
import { DisplayButton } from './DisplayButton';
import { layerMarkerKey } from './layers';
import { ListSheet, type ListRequest } from './ListSheet';
import { EmptyCard, PlaceCard } from './MapCards';
import { MapHeader } from './MapHeader';
import { MapLegend } from './MapLegend';
import { nationalPosition, NEIGHBOURHOOD_ZOOM, NO_LINK, readLink } from './positions';
import type { UnplacedDong } from './priceMarkers';
import { useLocate } from './useLocate';
import { useMarkers } from './useMarkers';

const CREDIT_HEIGHT = 24;
const BUTTON_HEIGHT = 44;

function PriceMap() {
  const t = useMapText();
  const params = useLocalSearchParams();
  const insets = useSafeAreaInsets();
  const aboveTabBar = insets.bottom + TAB_BAR.margin + TAB_BAR.height;
  const [header, setHeader] = useState({ width: 0, height: 0 });
  const covered = useMemo(
    () => ({ top: header.height, bottom: aboveTabBar + CREDIT_HEIGHT + BUTTON_HEIGHT, width: header.width }),
    [header.height, header.width, aboveTabBar],
  );

  const map = useRef<MapHandle>(null);
  const [knownPosition] = useState(() => readLink(params).position ?? useMapSettings.getState().position);
  const [region, setRegion] = useState<MapRegion>();
  const [selectedKey, setSelectedKey] = useState<string>();
  const [zoneId, setZoneId] = useState<string>();
  const [list, setList] = useState<ListRequest>();
  const { userPosition, locating, locate } = useLocate();

  const moveTo = useCallback((position: MapPosition) => map.current?.moveTo(position), []);
  const listUnplaced = useCallback((dong: UnplacedDong) => setList({ dong, open: true }), []);
  const closeList = useCallback(() => setList((shown) => ({ ...shown, open: false })), []);
  const { prices, layers, markers, places, dataUpdatedAt } = useMarkers(region?.reach, moveTo, listUnplaced);
  const place = places.find(({ key }) => key === selectedKey);

  const onRegionChange = useCallback((next: MapRegion) => {
    useMapSettings.setState({ position: next.position });
    startTransition(() => setRegion(next));
  }, []);

  function select(key: string | undefined): void {
    setSelectedKey(key);
    const chosen = places.find((marker) => marker.key === key);
    if (chosen?.layer === 'development') setZoneId(chosen.item.id);
  }

  const showUser = useCallback(async () => {
    const position = await locate();
    if (position) moveTo({ ...position, zoom: NEIGHBOURHOOD_ZOOM });
  }, [locate, moveTo]);

  useEffect(() => {
    if (!knownPosition) void showUser();
  }, [knownPosition, showUser]);

  useEffect(() => {
    const { position, layer, zone } = readLink(params);
    if (position) moveTo(position);
    if (layer) showLayer(layer, true);
    if (zone) {
      setZoneId(zone);
      setSelectedKey(layerMarkerKey('development', zone));
    }
    // A link is followed once: left in the address, it could not be followed again, and a reload would undo a pan.
    if (position || layer || zone) router.setParams(NO_LINK);
  }, [params, moveTo]);

  return (
    <View className="flex-1">
      <MapView
        ref={map}
        initialPosition={knownPosition ?? nationalPosition()}
        markers={markers}
        selectedKey={selectedKey}
        stations={prices?.stations}
        userPosition={userPosition}
        covered={covered}
        creditBottom={aboveTabBar + 2}
        onSelect={select}
        onRegionChange={onRegionChange}
      />
      <View
        pointerEvents="box-none"
        className="w-full max-w-page flex-1 self-center px-5"
        style={{ paddingBottom: aboveTabBar + CREDIT_HEIGHT }}
      >
        <View
          pointerEvents="box-none"
          className="-mx-5 mb-auto px-5"
          style={{ paddingTop: insets.top + 8 }}
          onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeader(layout)}
        >
          <MapHeader bounds={region?.visible} />
          <MapLegend prices={prices} layers={layers} />
          <AgeMark updatedAt={dataUpdatedAt} />
        </View>
        {place ? (
          <PlaceCard marker={place} onClose={() => setSelectedKey(undefined)} />
        ) : (
          prices && <EmptyCard prices={prices} onSeeAll={() => moveTo(nationalPosition())} />
        )}
        <View pointerEvents="box-none" className="flex-row items-end justify-between gap-2 pt-3">
          <View>
            <DisplayButton />
          </View>
          <Tap
            label={t('showList')}
            onPress={() => setList({ open: true })}
            className="min-h-11 shrink flex-row items-center gap-2 rounded-floating bg-raised px-5"
            style={floating}
          >
            <Icon name="list" size={18} />
            <Text variant="label" weight="strong" className="shrink">
              {t('showList')}
            </Text>
          </Tap>
          <RoundButton
            raised
            active={userPosition !== undefined}
            icon={locating ? 'ellipsis-horizontal' : 'locate'}
            label={t('locate')}
            aria-busy={locating}
            onPress={showUser}
          />
        </View>
      </View>
      {list && region && <ListSheet {...list} bounds={region.visible} onClose={closeList} />}
      <ZoneSheet zoneId={zoneId} onClose={() => setZoneId(undefined)} />
    </View>
  );
}

export const MapScreen = () => (useIsRestored(useMapSettings) ? <PriceMap /> : null);
