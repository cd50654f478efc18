import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { chooseForSlot, pairParams, SLOTS, type Slot } from '@/components/property/comparison';
import { chooseSize } from '@/components/property/sizes';
import { Notice, Page, Pending, StateMessage } from '@/components/ui';
import { useCompareText } from '@/i18n/compare';
import { refusalOf } from '@/lib/api/client';
import { useProperty } from '@/lib/api/properties';
import { CompareChart } from './CompareChart';
import { MetricTable } from './MetricTable';
import { wellTraded, type Side } from './sides';
import { SlotCard } from './SlotCard';

export function CompareScreen() {
  const t = useCompareText();
  const params = useLocalSearchParams();
  const linked = pairParams.parse(params);
  const isLinkedTwice = linked.a !== undefined && Number(linked.a) === Number(linked.b);
  const pair = isLinkedTwice ? { a: linked.a, aSize: linked.aSize } : linked;
  const queries = { a: useProperty(pair.a), b: useProperty(pair.b) };

  function sideIn(slot: Slot, otherSize?: number): Side | undefined {
    const { data: property, error } = queries[slot];
    if (!property || refusalOf(error)) return undefined;
    const asked = Number(pair[`${slot}Size`]);
    const sizes = asked ? property.sizes : wellTraded(property.sizes);
    return { slot, property, figures: chooseSize(sizes, asked || otherSize) };
  }
  const a = sideIn('a', Number(pair.bSize));
  const b = sideIn('b', a?.figures?.size);
  const sides = { a, b };
  // The sizes on show go along, so that changing one side never moves the other.
  const shown = { ...pair, aSize: a?.figures?.size.toString(), bSize: b?.figures?.size.toString() };
  const awaited = SLOTS.find((slot) => pair[slot] && !sides[slot] && !refusalOf(queries[slot].error));

  return (
    <Page title={t('title')}>
      <View className="gap-2">
        <View className="flex-row flex-wrap gap-2">
          {SLOTS.map((slot) => (
            <SlotCard
              key={slot}
              slot={slot}
              side={sides[slot]}
              onChoose={() => chooseForSlot(shown, slot)}
              onResize={(size) =>
                router.setParams({ ...shown, [`${slot}Size`]: String(size), refused: undefined })
              }
            />
          ))}
        </View>
        {isLinkedTwice || params.refused ? <Notice tone="red" message={t('same')} /> : null}
      </View>
      {a && b ? (
        <>
          <CompareChart sides={[a, b]} />
          <MetricTable sides={[a, b]} />
        </>
      ) : awaited ? (
        <Pending query={queries[awaited]} />
      ) : (
        <StateMessage icon="git-compare-outline" message={t('invite')} />
      )}
    </Page>
  );
}
