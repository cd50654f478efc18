import type { Listing, ListingAdvert } from '@apt/contract/api/listings';
import { changePct } from '@apt/contract/ratios';
import { openBrowserAsync } from 'expo-web-browser';
import { View } from 'react-native';
import { floorText, joinFacts, priceText } from '@/components/property/wording';
import { Change, Hairline, Panel, RoundButton, Tag, Text } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useListingText } from '@/i18n/listings';
import { Dialler } from './Dialler';

function AdvertRow({ advert, dearer }: { advert: ListingAdvert; dearer: string | false }) {
  const t = useListingText();
  const { agency, partner, link } = advert;
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="label" weight="strong">
          {agency ?? partner}
        </Text>
        <Text variant="caption" color="secondary">
          {joinFacts(agency && partner, advert.phone, dearer)}
        </Text>
      </View>
      {link && (
        <RoundButton
          icon="open-outline"
          label={t('open', { partner })}
          onPress={() => openBrowserAsync(link)}
        />
      )}
      <Dialler advert={advert}>
        {(call, phone) => (
          <RoundButton
            active
            icon="call"
            label={t('callAgency', { agency: agency ?? phone })}
            onPress={call}
          />
        )}
      </Dialler>
    </View>
  );
}

export function OfferedHome({ listing, isLowest }: { listing: Listing; isLowest: boolean }) {
  const t = useListingText();
  const format = useFormat();
  const { priceHistory, daysOnMarket } = listing;
  const price = priceText(listing, format);
  const first = priceHistory[0]!;
  const repriced = priceHistory.length > 1;
  return (
    <Panel className="gap-3">
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="price">{price}</Text>
          {repriced && listing.monthlyRent === null && (
            <Change percent={changePct(first.price, listing.price)} />
          )}
          {isLowest && <Tag tone="accent" label={t('lowestTag')} />}
        </View>
        <Text variant="label" color="secondary">
          {joinFacts(
            format.area(listing.areaM2),
            floorText(listing.floor),
            daysOnMarket ? t('days', { count: daysOnMarket }) : t('listedToday'),
          )}
        </Text>
      </View>
      {repriced && (
        <View className="gap-0.5 rounded-field bg-muted px-3 py-2">
          {priceHistory.map((step) => (
            <View key={step.date} className="flex-row flex-wrap justify-between gap-x-3">
              <Text variant="caption" color="secondary">
                {format.date(step.date)}
              </Text>
              <Text variant="caption" weight="strong">
                {priceText(step, format)}
              </Text>
            </View>
          ))}
        </View>
      )}
      <Hairline />
      {listing.adverts.map((advert, position) => (
        <AdvertRow
          key={position}
          advert={advert}
          dearer={priceText(advert, format) !== price && priceText(advert, format)}
        />
      ))}
    </Panel>
  );
}
