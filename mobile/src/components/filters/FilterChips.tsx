import { useState, type PropsWithChildren } from 'react';
import { Pill, PillRow } from '@/components/ui';
import { useCommonText } from '@/i18n/common';
import { useFilterText } from '@/i18n/filters';
import { useFormat } from '@/i18n/format';
import type { PropertySearch } from '@/lib/api/properties';
import { useFilters } from '@/store/filters';
import { FILTER_NAMES, FiltersEditor, type FilterName } from './FiltersEditor';
import { describeRange } from './ranges';

interface FilterChipsProps {
  /** What the live count is taken within: the typed query, or the map's bounds. */
  scope?: PropertySearch;
  /** Floats above the map. */
  raised?: boolean;
}

/** A chip for each shared filter, after any given as children. Each names its value and opens its sheet. */
export function FilterChips({ scope, raised, children }: PropsWithChildren<FilterChipsProps>) {
  const t = useFilterText();
  const common = useCommonText();
  const format = useFormat();
  const filters = useFilters();
  const [sheet, setSheet] = useState<{ open: boolean; only?: FilterName }>({ open: false });

  function valueOf(name: FilterName): string | undefined {
    if (name !== 'type' && name !== 'kind') return describeRange(name, filters, format);
    const choice = filters[name];
    return choice && common(choice);
  }

  return (
    <>
      <PillRow>
        {children}
        {FILTER_NAMES.map((name) => (
          <Pill
            key={name}
            opens
            raised={raised}
            label={valueOf(name) ?? t(name)}
            selected={valueOf(name) !== undefined}
            onPress={() => setSheet({ open: true, only: name })}
          />
        ))}
      </PillRow>
      <FiltersEditor {...sheet} scope={scope} onClose={() => setSheet({ ...sheet, open: false })} />
    </>
  );
}
