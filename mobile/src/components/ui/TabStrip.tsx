import { useRef } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import type { ChoiceProps } from './choice';
import { Tap } from './Tap';
import { Text } from './Text';

export function TabStrip<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const strip = useRef<ScrollView>(null);
  const window = useWindowDimensions();
  // A link may open a tab that lies past the edge.
  const reveal = ({ x, width }: LayoutRectangle) =>
    x + width > window.width &&
    strip.current?.scrollTo({ x: x + (width - window.width) / 2, animated: false });
  return (
    <View className="-mx-5 border-b border-hairline bg-surface">
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow px-2"
      >
        <View role="tablist" aria-label={label} className="grow flex-row">
          {options.map((option) => {
            const selected = option.value === value;
            return (
              <Tap
                key={option.label}
                role="tab"
                label={option.label}
                aria-selected={selected}
                onLayout={({ nativeEvent }) => selected && reveal(nativeEvent.layout)}
                onPress={() => onChange(option.value)}
                className={`min-h-12 grow items-center justify-center border-b-2 px-3 ${selected ? 'border-accent' : 'border-transparent'}`}
              >
                <Text weight="strong" color={selected ? 'body' : 'secondary'}>
                  {option.label}
                </Text>
              </Tap>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
