import type { DevelopmentArea } from '@apt/contract/api/development';
import { useState } from 'react';
import { View } from 'react-native';
import { openProperty } from '@/components/property/openProperty';
import { Figure, FigureGrid, LinkRow, Notice, QueryView, Sheet, Text, WideButton } from '@/components/ui';
import { useDevelopmentText } from '@/i18n/development';
import { useFormat } from '@/i18n/format';
import { useZone } from '@/lib/api/development';
import { CriteriaChecks } from './CriteriaChecks';
import { showOnMap } from './showOnMap';
import { ZoneTags } from './ZoneTags';

function ZoneFacts({ zone, onLeave }: { zone: DevelopmentArea; onLeave(): void }) {
  const t = useDevelopmentText();
  const format = useFormat();
  const { address, polygon, criteria, complex } = zone;
  return (
    <>
      <View className="gap-1.5">
        <ZoneTags zone={zone} />
        <Text variant="label" color="secondary">
          {address}
        </Text>
        {!polygon && (
          <Text variant="caption" color="secondary">
            {t('pointOnly')}
          </Text>
        )}
      </View>
      <FigureGrid>
        <Figure label={t('existingHouseholds')} value={format.count(zone.existingHouseholds)} />
        <Figure label={t('plannedHouseholds')} value={format.count(zone.plannedHouseholds)} />
      </FigureGrid>
      <CriteriaChecks criteria={criteria} />
      {complex && (
        <LinkRow
          icon="business-outline"
          label={complex.name}
          hint={t('complexHint')}
          onPress={() => {
            onLeave();
            openProperty(complex.id);
          }}
        />
      )}
      {criteria.length > 0 && <Notice message={t('caveat')} />}
    </>
  );
}

/** Open while it has a `zoneId`. */
export function ZoneSheet({ zoneId, onClose }: { zoneId: string | null | undefined; onClose(): void }) {
  const t = useDevelopmentText();
  // The last zone stays in the sheet while it slides away.
  const [shownId, setShownId] = useState(zoneId);
  if (zoneId && zoneId !== shownId) setShownId(zoneId);
  const query = useZone(shownId);
  const { data } = query;
  const footer = data && (
    <WideButton
      icon="map-outline"
      label={t('onMap')}
      onPress={() => {
        onClose();
        showOnMap(data);
      }}
    />
  );
  return (
    <Sheet open={Boolean(zoneId)} title={data?.name ?? t('zone')} onClose={onClose} footer={footer}>
      <QueryView query={query}>{(zone) => <ZoneFacts zone={zone} onLeave={onClose} />}</QueryView>
    </Sheet>
  );
}
