import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { ChartGhost, TimeChart } from '@/components/charts';
import { AgeMark, Notice, Pending, Toggle } from '@/components/ui';
import { useCommonText } from '@/i18n/common';
import { useCompareText } from '@/i18n/compare';
import { useTrend } from '@/lib/api/trends';
import { useFontScale } from '@/theme/useFontScale';
import { comparisonChart } from './comparisonChart';
import type { Side, Sides } from './sides';

// A monthly rent is two numbers that trade off against each other, so no one line compares it fairly.
const KINDS = ['sale', 'lease'] as const;
const SCALES = ['price', 'rebased'] as const;
const NARROWEST_TOGGLE = 160;

export function CompareChart({ sides }: { sides: Sides }) {
  const t = useCompareText();
  const common = useCommonText();
  const [kind, setKind] = useState<(typeof KINDS)[number]>('sale');
  const [scale, setScale] = useState<(typeof SCALES)[number]>('price');
  const toggleWidth = { flexBasis: NARROWEST_TOGGLE * useFontScale() };
  const rebased = scale === 'rebased';

  const sidesByArea = sides.filter(({ figures }) => figures?.size === 0).length;
  const selection = ({ figures }: Side) => ({
    kind,
    size: sidesByArea > 0 ? 0 : figures?.size,
    deals: false,
  });
  const a = useTrend(sides[0].property.id, selection(sides[0]));
  const b = useTrend(sides[1].property.id, selection(sides[1]));
  const [nameOfA, nameOfB] = [sides[0].property.name, sides[1].property.name];
  const chart = useMemo(
    () =>
      a.data && b.data && comparisonChart({ a: a.data, b: b.data }, { a: nameOfA, b: nameOfB }, rebased, t),
    [a.data, b.data, nameOfA, nameOfB, rebased, t],
  );

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <View className="shrink grow" style={toggleWidth}>
          <Toggle
            label={common('dealKind')}
            options={KINDS.map((value) => ({ value, label: common(value) }))}
            value={kind}
            onChange={setKind}
          />
        </View>
        <View className="shrink grow" style={toggleWidth}>
          <Toggle
            label={t('scale')}
            options={SCALES.map((value) => ({ value, label: t(value) }))}
            value={scale}
            onChange={setScale}
          />
        </View>
      </View>
      {sidesByArea === 1 && <Notice message={t('mixed')} />}
      {sides
        .filter(({ figures }) => !figures?.latest[kind])
        .map(({ slot, property }) => (
          <Notice
            key={slot}
            message={t('noDeals', { name: property.name, kind: common(kind).toLowerCase() })}
          />
        ))}
      <AgeMark updatedAt={Math.min(a.dataUpdatedAt, b.dataUpdatedAt)} />
      {chart ? (
        <TimeChart {...chart} rebased={rebased} title={t('chart', { a: nameOfA, b: nameOfB })} />
      ) : (
        <Pending query={a.data ? b : a} ghost={<ChartGhost />} />
      )}
    </View>
  );
}
