import type { PropertyDetail, SizeDetail } from '@apt/contract/api/properties';
import { isPricedByArea } from '@apt/contract/sizes';
import type { DealKind } from '@apt/contract/vocabulary';
import { router } from 'expo-router';
import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { RelatedNews } from '@/components/news/RelatedNews';
import { openProperty } from '@/components/property/openProperty';
import { PriceTrend } from '@/components/trends/PriceTrend';
import { FigureGrid, LinkRow, Notice, StateMessage } from '@/components/ui';
import { useDetailText } from '@/i18n/detail';
import { DealList } from './DealList';
import { isHome } from './homes';
import { AnnouncedFigure, KeyFigures } from './KeyFigures';
import { PriceHeadline } from './PriceHeadline';
import { PriceLadder } from './PriceLadder';
import { SimilarNearby } from './SimilarNearby';
import { ZoneLink } from './ZoneLink';

interface Subject {
  property: PropertyDetail;
  figures?: SizeDetail;
}

function WithoutDeals({ property, figures }: Subject) {
  const t = useDetailText();
  const { zone, id, address } = property;
  const isZone = zone !== null && zone.complexId !== id;
  const complexId = isZone ? zone.complexId : null;
  const dong = address.replace(/\s+산?\s*\d.*$/, '');
  return (
    <>
      <StateMessage
        icon="receipt-outline"
        message={t(isZone ? 'zoneHasNoDeals' : 'noDeals')}
        action={
          complexId
            ? { label: t('zoneComplex'), onPress: () => openProperty(complexId) }
            : { label: t('nearby'), onPress: () => router.push({ pathname: '/search', params: { q: dong } }) }
        }
      />
      {figures?.lowestListing ? <PriceLadder figures={figures} /> : null}
      {figures?.announcedPrice ? (
        <FigureGrid>
          <AnnouncedFigure figures={figures} />
        </FigureGrid>
      ) : null}
    </>
  );
}

export function PricesTab({ property, figures, kind }: Subject & { kind: DealKind }) {
  const t = useDetailText();
  // What lies below the chart waits one frame, so that the chart is drawn first.
  const isSettled = useDeferredValue(true, false);
  const { id, type, masked, zone, regionCode } = property;
  const traded = figures?.asOf ? figures : undefined;

  return (
    <>
      {traded ? (
        <View className="gap-2">
          {masked && <Notice tone="accent" message={t('masked')} />}
          <PriceHeadline propertyId={id} figures={traded} kind={kind} />
          <PriceTrend propertyId={id} size={traded.size} kind={kind} />
          {isPricedByArea(type) && <Notice message={t('byArea')} />}
        </View>
      ) : (
        <WithoutDeals property={property} figures={figures} />
      )}
      {isSettled && (
        <>
          {traded && (
            <View className="gap-3">
              <PriceLadder figures={traded} />
              <KeyFigures figures={traded} withLease={isHome(type)} />
            </View>
          )}
          <DealList property={property} size={figures?.size} kind={kind} />
          {traded && <SimilarNearby propertyId={id} size={traded.size} />}
          <View>
            {zone && <ZoneLink zone={zone} />}
            <LinkRow
              icon="stats-chart-outline"
              label={t('statistics')}
              hint={t('statisticsHint')}
              onPress={() =>
                router.push({ pathname: '/statistics', params: { region: regionCode.slice(0, 5) } })
              }
            />
          </View>
          <RelatedNews propertyId={id} />
        </>
      )}
    </>
  );
}
