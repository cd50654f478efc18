import { useState } from 'react';
import { Pill } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useRegionText } from '@/i18n/regions';
import { useRegion } from '@/lib/api/regions';
import { RegionSheet, type RegionChoice } from './RegionSheet';

/** A pill that names the chosen region and opens the sheet to change it. */
export function RegionPicker(choice: RegionChoice) {
  const t = useRegionText();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const region = useRegion(choice.value).data;
  const label = region
    ? [...region.parents.slice(-1), region].map(format.region).join(' ')
    : t(choice.onClear && !choice.value ? 'country' : 'choose');
  return (
    <>
      <Pill
        opens
        icon="location-outline"
        label={label}
        selected={Boolean(choice.value)}
        onPress={() => setOpen(true)}
      />
      <RegionSheet {...choice} open={open} onClose={() => setOpen(false)} />
    </>
  );
}
