import type { PropertySort } from '@apt/contract/api/properties';
import { View } from 'react-native';
import { SortPicker } from '@/components/filters/SortPicker';
import { Text } from '@/components/ui';
import { useFilterText } from '@/i18n/filters';
import { useFormat } from '@/i18n/format';
import { useSearchText } from '@/i18n/search';

interface ResultsHeaderProps {
  counts?: { total: number; unjudged: number };
  sort: PropertySort;
  onSort(sort: PropertySort): void;
}

export function ResultsHeader({ counts, sort, onSort }: ResultsHeaderProps) {
  const t = useSearchText();
  const filterText = useFilterText();
  const format = useFormat();
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="status" variant="label" weight="strong">
          {counts && t('results', { count: counts.total, total: format.count(counts.total) })}
        </Text>
        <SortPicker compact value={sort} onChange={onSort} />
      </View>
      {counts?.unjudged ? (
        <Text variant="caption" color="secondary">
          {filterText('unjudged', { total: format.count(counts.unjudged) })}
        </Text>
      ) : null}
    </View>
  );
}
