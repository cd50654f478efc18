import { PROPERTY_SORTS, type PropertySort } from '@apt/contract/api/properties';
import { PillChoice, PillMenu } from '@/components/ui';
import { useSortText } from '@/i18n/sorts';

interface SortPickerProps {
  value: PropertySort;
  onChange(sort: PropertySort): void;
  /** One pill that opens a sheet, in place of a row of them. */
  compact?: boolean;
}

export function SortPicker({ compact, ...choice }: SortPickerProps) {
  const Choice = compact ? PillMenu : PillChoice;
  const t = useSortText();
  const options = PROPERTY_SORTS.map((value) => ({ value, label: t(value) }));
  return <Choice label={t('sort')} options={options} {...choice} />;
}
