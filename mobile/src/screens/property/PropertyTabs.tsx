import type { PropertyDetail, SizeDetail } from '@apt/contract/api/properties';
import { isPricedByArea } from '@apt/contract/sizes';
import { DEAL_KINDS } from '@apt/contract/vocabulary';
import { useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { ForecastTab } from '@/components/forecast/ForecastTab';
import { ListingsTab } from '@/components/listings/ListingsTab';
import { RegistersTab } from '@/components/registers/RegistersTab';
import { SchoolTab } from '@/components/schools/SchoolTab';
import { AgeMark, TabStrip } from '@/components/ui';
import { useDetailText } from '@/i18n/detail';
import { useFontScale } from '@/theme/useFontScale';
import { isHome } from './homes';
import { PricesTab } from './PricesTab';
import { PropertyFacts } from './PropertyFacts';
import { changeView, DETAIL_TABS, usePropertyView, type DetailTab } from './usePropertyView';
import { ViewControls } from './ViewControls';

const ROOM_TO_PIN_TABS = 640;
const TABS_OF_A_SIZE: DetailTab[] = ['prices', 'forecast', 'listings'];

/** A tab that could never hold anything for this property is left out. */
function tabsOf({ type, masked, sizes, hasRegisters }: PropertyDetail): DetailTab[] {
  const offered: Record<DetailTab, boolean> = {
    prices: true,
    forecast: sizes.length > 0 && !masked && !isPricedByArea(type),
    listings: sizes.length > 0 && !masked,
    school: isHome(type),
    registers: hasRegisters || (!masked && !isHome(type)),
  };
  return DETAIL_TABS.filter((tab) => offered[tab]);
}

interface PropertyTabsProps {
  property: PropertyDetail;
  figures: SizeDetail | undefined;
  updatedAt: number;
}

export function PropertyTabs({ property, figures, updatedAt }: PropertyTabsProps) {
  const t = useDetailText();
  const view = usePropertyView();
  const scroller = useRef<ScrollView>(null);
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  const tabs = tabsOf(property);
  const tab = tabs.find((offered) => offered === view.tab) ?? 'prices';
  const propertyId = property.id;
  const size = figures?.size ?? 0;
  const hasSizeRow = size > 0 && TABS_OF_A_SIZE.includes(tab);
  const hasLeases = isHome(property.type);
  const kind = (hasLeases && view.kind) || (DEAL_KINDS.find((each) => figures?.latest[each]) ?? 'sale');

  function openTab(chosen: DetailTab): void {
    changeView({ tab: chosen });
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <ScrollView
      ref={scroller}
      stickyHeaderIndices={height / fontScale >= ROOM_TO_PIN_TABS ? [1] : []}
      tabIndex={0}
    >
      <View className="px-5">
        <PropertyFacts property={property} />
        <AgeMark updatedAt={updatedAt} />
      </View>
      <View>
        <View className="bg-surface px-5">
          {tabs.length > 1 && (
            <TabStrip
              label={t('sections')}
              options={tabs.map((value) => ({ value, label: t(value) }))}
              value={tab}
              onChange={openTab}
            />
          )}
          {hasSizeRow && (
            <ViewControls
              property={property}
              size={size}
              kind={hasLeases && tab === 'prices' ? kind : undefined}
            />
          )}
        </View>
      </View>
      <View
        role="tabpanel"
        aria-label={t(tab)}
        className="gap-6 px-5 pb-6"
        style={!hasSizeRow && { paddingTop: 12 }}
      >
        {tab === 'prices' && <PricesTab property={property} figures={figures} kind={kind} />}
        {tab === 'forecast' && <ForecastTab propertyId={propertyId} size={size} />}
        {tab === 'listings' && <ListingsTab propertyId={propertyId} size={size} />}
        {tab === 'school' && <SchoolTab propertyId={propertyId} />}
        {tab === 'registers' && <RegistersTab propertyId={propertyId} />}
      </View>
    </ScrollView>
  );
}
