import type { RegionName, RegionSummary } from '@apt/contract/api/regions';
import { REGION_LEVELS, type RegionLevel } from '@apt/contract/vocabulary';
import { Fragment, useState } from 'react';
import { ScrollView, View } from 'react-native';
import {
  Icon,
  Pill,
  QueryBox,
  QueryView,
  Sheet,
  StateMessage,
  Tap,
  Text,
  useBottomClearance,
  WideButton,
} from '@/components/ui';
import { useSettled } from '@/hooks/useSettled';
import { useFormat } from '@/i18n/format';
import { useRegionText } from '@/i18n/regions';
import { useRegion, useRegions } from '@/lib/api/regions';
import { useRoomForText } from '@/theme/useFontScale';

const MOST_MATCHES = 40;

export interface RegionChoice {
  /** A region code. */
  value: string | null | undefined;
  onChange(code: string): void;
  /** Given, the whole country can be chosen too. */
  onClear?(): void;
  /** The smallest kind of region that can be chosen: a dong, unless given. */
  deepest?: RegionLevel;
}

interface RegionListProps {
  regions: RegionSummary[];
  withParents: boolean;
  onPress(region: RegionSummary): void;
}

function RegionList({ regions, withParents, onPress }: RegionListProps) {
  const t = useRegionText();
  const format = useFormat();
  const paddingBottom = useBottomClearance();
  const inPairs = useRoomForText() === 'usual' && !withParents;
  if (regions.length === 0) return <StateMessage icon="search-outline" message={t('noMatch')} />;
  const withDataFirst = [...regions].sort((a, b) => Number(b.hasData) - Number(a.hasData));
  return (
    <View className="-m-1 flex-row flex-wrap" style={{ paddingBottom }}>
      {withDataFirst.map((region) => {
        const parents = withParents ? region.parents.map(format.region).join(' ') : '';
        const hint = [parents, !region.hasData && t('noData')].filter(Boolean).join(' · ');
        return (
          <View key={region.code} className={`p-1 ${inPairs ? 'w-1/2' : 'w-full'}`}>
            <Tap
              label={[format.region(region), hint].filter(Boolean).join(', ')}
              onPress={() => onPress(region)}
              className="min-h-12 grow justify-center rounded-field bg-muted px-3.5 py-2"
            >
              <Text weight="strong" color={region.hasData ? 'body' : 'secondary'}>
                {format.region(region)}
              </Text>
              {hint !== '' && (
                <Text variant="caption" color="secondary">
                  {hint}
                </Text>
              )}
            </Tap>
          </View>
        );
      })}
    </View>
  );
}

/** Goes down from province to dong, or finds a region by name. It opens among the neighbours of `value`. */
export function RegionSheet({
  open,
  onClose,
  value,
  onChange,
  onClear,
  deepest = 'dong',
}: RegionChoice & { open: boolean; onClose(): void }) {
  const t = useRegionText();
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const [visited, setVisited] = useState<RegionName[]>();
  const current = useRegion(value).data;
  const startsWithin = current?.level === 'province' && deepest !== 'province';
  const path = visited ?? (startsWithin ? [current] : (current?.parents ?? []));
  const parent = path.at(-1);
  const q = useSettled(typed.trim());
  const regions = useRegions(q ? { q, limit: MOST_MATCHES } : { parent: parent?.code }, open);

  function choose(code?: string) {
    onClose();
    if (code) onChange(code);
    else onClear?.();
  }
  const enter = (region: RegionSummary) =>
    q || region.level === deepest ? choose(region.code) : setVisited([...region.parents, region]);
  const isAllowed = ({ level }: RegionSummary) =>
    REGION_LEVELS.indexOf(level) <= REGION_LEVELS.indexOf(deepest);

  return (
    <Sheet
      open={open}
      title={t('choose')}
      scroll={false}
      onClose={onClose}
      onHidden={() => {
        setTyped('');
        setVisited(undefined);
      }}
      footer={
        !q &&
        (parent || onClear) && (
          <WideButton
            label={parent ? t('whole', { name: format.region(parent) }) : t('country')}
            onPress={() => choose(parent?.code)}
          />
        )
      }
    >
      <View className="gap-1 px-5 pb-2">
        <QueryBox label={t('search')} value={typed} onChangeText={setTyped} />
        {!q && parent && (
          <View className="flex-row flex-wrap items-center gap-x-1">
            <Pill label={t('country')} onPress={() => setVisited([])} />
            {path.map((step, depth) => (
              <Fragment key={step.code}>
                <Icon name="chevron-forward" size={14} color="secondary" />
                <Pill label={format.region(step)} onPress={() => setVisited(path.slice(0, depth + 1))} />
              </Fragment>
            ))}
          </View>
        )}
      </View>
      <ScrollView
        key={q || parent?.code}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-5 pt-1"
      >
        <QueryView query={regions}>
          {({ items }) => (
            <RegionList regions={items.filter(isAllowed)} withParents={q !== ''} onPress={enter} />
          )}
        </QueryView>
      </ScrollView>
    </Sheet>
  );
}
