import type { Watch, WatchToggles } from '@apt/contract/api/watches';
import { View } from 'react-native';
import { openProperty } from '@/components/property/openProperty';
import { joinFacts, priceText } from '@/components/property/wording';
import { Hairline, Panel, SwitchRow, Tap, Text } from '@/components/ui';
import { WatchButton } from '@/components/watch/WatchButton';
import { useCommonText } from '@/i18n/common';
import { useFormat } from '@/i18n/format';
import { usePropertyText } from '@/i18n/property';
import { useWatchText } from '@/i18n/watch';
import { useChangeWatch } from '@/lib/api/watches';

function AlertSwitch({ watch, toggle }: { watch: Watch; toggle: keyof WatchToggles }) {
  const change = useChangeWatch(watch.id);
  const beingSaved = change.isPending ? change.variables[toggle] : undefined;
  return (
    <SwitchRow
      label={useWatchText()(toggle)}
      value={beingSaved ?? watch[toggle]}
      onChange={(on) => change.mutate({ [toggle]: on })}
    />
  );
}

export function WatchCard({ watch }: { watch: Watch }) {
  const common = useCommonText();
  const propertyText = usePropertyText();
  const format = useFormat();
  const { propertyId, property, latest } = watch;
  const price = latest ? priceText(latest, format) : propertyText('noDeals');
  const deal =
    latest &&
    joinFacts(common(latest.kind), latest.size > 0 && format.area(latest.size), format.date(latest.dealDate));

  return (
    <Panel role="group" aria-label={property.name} className="mb-3 pb-2">
      <View className="flex-row items-start gap-3 pb-3">
        <Tap
          label={joinFacts(property.name, price, deal)}
          className="flex-1"
          onPress={() => openProperty(propertyId, latest)}
        >
          <Text weight="strong">{property.name}</Text>
          <Text variant="caption" color="secondary">
            {property.address}
          </Text>
          <Text variant={latest ? 'price' : 'label'} className="pt-1.5">
            {price}
          </Text>
          {deal ? (
            <Text variant="caption" color="secondary">
              {deal}
            </Text>
          ) : null}
        </Tap>
        <WatchButton propertyId={propertyId} />
      </View>
      <Hairline />
      <AlertSwitch watch={watch} toggle="notifyDeals" />
      <AlertSwitch watch={watch} toggle="notifyListings" />
    </Panel>
  );
}
