import type { PropertyDetail } from '@apt/contract/api/properties';
import { useState } from 'react';
import { ZoneSheet } from '@/components/development/ZoneSheet';
import { joinFacts } from '@/components/property/wording';
import { LinkRow } from '@/components/ui';
import { useDetailText } from '@/i18n/detail';
import { useDevelopmentText } from '@/i18n/development';

export function ZoneLink({ zone }: { zone: NonNullable<PropertyDetail['zone']> }) {
  const t = useDetailText();
  const development = useDevelopmentText();
  const [open, setOpen] = useState(false);
  return (
    <>
      <LinkRow
        icon="construct-outline"
        label={joinFacts(development(zone.kind), zone.stage)}
        hint={t('zoneCriteria')}
        onPress={() => setOpen(true)}
      />
      <ZoneSheet zoneId={open ? zone.id : null} onClose={() => setOpen(false)} />
    </>
  );
}
