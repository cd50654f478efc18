import { FLOOR_BANDS, type FloorBand, type Trend } from '@apt/contract/api/trends';
import { useState } from 'react';
import { Pill, PillChoice, Sheet } from '@/components/ui';
import { useTrendText } from '@/i18n/trends';
import { floorLimits } from './floors';

interface FloorPickerProps {
  floors: Trend['floors'];
  value: FloorBand | undefined;
  onChange(band: FloorBand | undefined): void;
}

export function FloorPicker({ floors, value, onChange }: FloorPickerProps) {
  const t = useTrendText();
  const [open, setOpen] = useState(false);
  const nameOf = (band: FloorBand | undefined) => {
    const { minFloor = '', maxFloor = '' } = floorLimits(floors, band);
    return t(band ?? 'allFloors', { from: minFloor, to: maxFloor });
  };
  return (
    <>
      <Pill opens label={nameOf(value)} selected={value !== undefined} onPress={() => setOpen(true)} />
      <Sheet open={open} title={t('floor')} onClose={() => setOpen(false)}>
        <PillChoice
          wrap
          label={t('floor')}
          options={[undefined, ...FLOOR_BANDS].map((band) => ({ value: band, label: nameOf(band) }))}
          value={value}
          onChange={(band) => {
            setOpen(false);
            onChange(band);
          }}
        />
      </Sheet>
    </>
  );
}
