import { PROPERTY_SORTS, type PropertySort } from '@apt/contract/api/properties';
import { PillChoice } from '@/components/ui';
import { useSortText } from '@/i18n/sorts';

export function SortPicker(choice: { value: PropertySort; onChange(sort: PropertySort): void }) {
  const t = useSortText();
  const options = PROPERTY_SORTS.map((value) => ({ value, label: t(value) }));
  return <PillChoice label={t('sort')} options={options} {...choice} />;
}
