import type { DevelopmentArea } from '@apt/contract/api/development';
import { View } from 'react-native';
import { joinFacts } from '@/components/property/wording';
import { Icon, Tap, Text } from '@/components/ui';
import { useDevelopmentText } from '@/i18n/development';
import { useFormat } from '@/i18n/format';
import { showOnMap } from './showOnMap';
import { ZoneTags } from './ZoneTags';

export function ZoneRow({ zone }: { zone: DevelopmentArea }) {
  const t = useDevelopmentText();
  const format = useFormat();
  const { name, address, kind, stage, plannedHouseholds } = zone;
  return (
    <Tap
      label={joinFacts(name, t(kind), stage)}
      onPress={() => showOnMap(zone, { withSheet: true })}
      className="flex-row items-center gap-3 py-4"
    >
      <View className="flex-1">
        <ZoneTags zone={zone} />
        <Text weight="strong" className="mt-2">
          {name}
        </Text>
        <Text variant="label" color="secondary">
          {joinFacts(
            address,
            plannedHouseholds !== null && t('planned', { total: format.count(plannedHouseholds) }),
          )}
        </Text>
      </View>
      <Icon name="map-outline" color="secondary" />
    </Tap>
  );
}
