import { View } from 'react-native';
import { openProperty } from '@/components/property/openProperty';
import { Section, Tag, Tap, Text } from '@/components/ui';
import { useCompareText } from '@/i18n/compare';
import { useRoomForText } from '@/theme/useFontScale';
import { SLOT_LOOKS, type Side, type Sides } from './sides';
import { useMetrics, type Metric } from './useMetrics';

const ROW = 'flex-row flex-wrap items-center gap-2 border-b border-hairline py-2.5';

function Heading({ side: { slot, property, figures } }: { side: Side }) {
  const { letter, color } = SLOT_LOOKS[slot];
  return (
    <View role="columnheader" className="flex-1 self-start">
      <Tap
        role="link"
        label={property.name}
        onPress={() => openProperty(property.id, figures)}
        className="min-h-11 items-end gap-1"
      >
        <Tag label={letter} tone={color} />
        <Text variant="label" weight="strong" className="text-right underline">
          {property.name}
        </Text>
      </Tap>
    </View>
  );
}

function Cell({ metric: [, value, note] }: { metric: Metric }) {
  return (
    <View role="cell" className="flex-1">
      {value !== null && (
        <Text variant="label" weight="strong" className="text-right">
          {value}
        </Text>
      )}
      {note ? (
        <Text variant="caption" color="secondary" className="text-right">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

function RowName({ role, text }: { role: 'rowheader' | 'columnheader'; text: string }) {
  return (
    <Text
      role={role}
      variant="label"
      color="secondary"
      className={useRoomForText() === 'least' ? 'w-full' : 'w-[28%]'}
    >
      {text}
    </Text>
  );
}

export function MetricTable({ sides: [a, b] }: { sides: Sides }) {
  const t = useCompareText();
  const [ofA, ofB] = [useMetrics(a), useMetrics(b)];
  return (
    <Section title={t('table')}>
      <View role="table" aria-label={t('table')}>
        <View role="row" className={ROW}>
          <RowName role="columnheader" text={t('metric')} />
          <Heading side={a} />
          <Heading side={b} />
        </View>
        {ofA.map((metric, row) => (
          <View key={metric[0]} role="row" className={ROW}>
            <RowName role="rowheader" text={metric[0]} />
            <Cell metric={metric} />
            <Cell metric={ofB[row]!} />
          </View>
        ))}
      </View>
    </Section>
  );
}
