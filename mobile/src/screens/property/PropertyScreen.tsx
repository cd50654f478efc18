import { router } from 'expo-router';
import { View } from 'react-native';
import { ChartGhost } from '@/components/charts';
import { chooseSize } from '@/components/property/sizes';
import { Ghost, GhostBlock, Page, Pending, RoundButton, StateMessage } from '@/components/ui';
import { useDetailText } from '@/i18n/detail';
import { refusalOf } from '@/lib/api/client';
import { useProperty } from '@/lib/api/properties';
import { useTrend } from '@/lib/api/trends';
import { ActionBar } from './ActionBar';
import { PropertyTitle } from './PropertyFacts';
import { PropertyTabs } from './PropertyTabs';
import { usePropertyView } from './usePropertyView';

const STREET_ZOOM = 16;

function DetailGhost() {
  return (
    <View className="gap-4">
      <Ghost>
        <GhostBlock className="h-10 w-3/4" />
        <GhostBlock className="h-10" />
        <GhostBlock className="h-28" />
      </Ghost>
      <ChartGhost />
    </View>
  );
}

export function PropertyScreen() {
  const t = useDetailText();
  const view = usePropertyView();
  const query = useProperty(view.id);
  // A pin's link names the size, so its chart need not wait for the property.
  useTrend(view.size && !view.tab ? view.id : undefined, { size: view.size, kind: view.kind ?? 'sale' });

  if (refusalOf(query.error)) {
    const action = { label: t('search'), onPress: () => router.replace('/search') };
    return (
      <Page title={null}>
        <StateMessage icon="help-circle-outline" message={t('gone')} action={action} />
      </Page>
    );
  }
  if (!query.data) {
    return (
      <Page title={null}>
        <Pending query={query} ghost={<DetailGhost />} />
      </Page>
    );
  }

  const property = query.data;
  const { lat, lng } = property;
  const figures = chooseSize(property.sizes, view.size);
  const showOnMap = () => router.navigate({ pathname: '/', params: { lat, lng, zoom: STREET_ZOOM } });
  return (
    <Page
      scroll={false}
      title={<PropertyTitle property={property} />}
      actions={lat !== null && <RoundButton icon="map-outline" label={t('onMap')} onPress={showOnMap} />}
      footer={<ActionBar propertyId={property.id} figures={figures} />}
    >
      <PropertyTabs key={property.id} property={property} figures={figures} updatedAt={query.dataUpdatedAt} />
    </Page>
  );
}
