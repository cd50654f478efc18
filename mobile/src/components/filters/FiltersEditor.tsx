import type { FilterRange } from '@apt/contract/api/properties';
import { DEAL_KINDS, PROPERTY_TYPES } from '@apt/contract/vocabulary';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { PillChoice, RoundButton, Section, Sheet, Text, WideButton } from '@/components/ui';
import { useSettled } from '@/hooks/useSettled';
import { useCommonText } from '@/i18n/common';
import { useFilterText } from '@/i18n/filters';
import { useFormat } from '@/i18n/format';
import { usePropertyCount, type PropertySearch } from '@/lib/api/properties';
import { setFilters, useFilters } from '@/store/filters';
import { fromDraft, toDraft, type FilterDraft } from './draft';
import { RangeField } from './RangeField';
import { RANGE_NAMES } from './ranges';

export type FilterName = 'type' | 'kind' | FilterRange;
export const FILTER_NAMES: FilterName[] = ['type', 'kind', ...RANGE_NAMES];

const CHOICES = { type: PROPERTY_TYPES, kind: DEAL_KINDS };

interface FiltersEditorProps {
  open: boolean;
  onClose(): void;
  /** Shows this filter alone. */
  only?: FilterName;
  /** What the live count is taken within: the typed query, or the map's bounds. */
  scope?: PropertySearch;
}

/** Edits the shared filters. Nothing changes until Apply. */
export function FiltersEditor({ open, onClose, only, scope }: FiltersEditorProps) {
  const t = useFilterText();
  const common = useCommonText();
  const format = useFormat();
  const applied = useFilters();
  const [edits, setEdits] = useState<Partial<FilterDraft>>({});
  const draft = useMemo(() => ({ ...toDraft(applied, format), ...edits }), [applied, format, edits]);
  const filters = useMemo(() => fromDraft(draft), [draft]);
  const settled = useSettled(filters);
  const counting = usePropertyCount({ ...scope, ...settled }, open && settled !== undefined);
  const count = filters && !counting.isPaused ? counting.data : undefined;
  const names = only ? [only] : FILTER_NAMES;

  const edit = (name: FilterName, value: FilterDraft[FilterName]) =>
    setEdits((earlier) => ({ ...earlier, [name]: value }));

  function apply(): void {
    if (filters) setFilters(filters);
    onClose();
  }

  const footer = (
    <View className="gap-2">
      {count?.unjudged ? (
        <Text variant="caption" color="secondary" className="text-center">
          {t('unjudged', { total: format.count(count.unjudged) })}
        </Text>
      ) : null}
      <View className="flex-row items-center gap-2">
        <RoundButton
          icon="refresh-outline"
          label={t('reset')}
          onPress={() => names.forEach((name) => edit(name, toDraft({}, format)[name]))}
        />
        <WideButton
          className="flex-1"
          label={
            count ? t('applyCount', { count: count.total, total: format.count(count.total) }) : t('apply')
          }
          disabled={!filters}
          onPress={apply}
        />
      </View>
    </View>
  );

  return (
    <Sheet open={open} title={t('filters')} onClose={onClose} onHidden={() => setEdits({})} footer={footer}>
      {names.map((name) =>
        name === 'type' || name === 'kind' ? (
          <Section key={name} title={t(name)}>
            <PillChoice
              wrap
              label={t(name)}
              options={[undefined, ...CHOICES[name]].map((value) => ({
                value,
                label: common(value ?? 'all'),
              }))}
              value={draft[name]}
              onChange={(value) => edit(name, value)}
            />
          </Section>
        ) : (
          <RangeField
            key={name}
            name={name}
            hint={t(name === 'price' && (draft.kind ?? 'sale') !== 'sale' ? 'depositHint' : `${name}Hint`)}
            typed={draft[name]}
            onChange={(typed) => edit(name, typed)}
          />
        ),
      )}
    </Sheet>
  );
}
