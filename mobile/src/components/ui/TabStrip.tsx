import { ScrollView, View } from 'react-native';
import type { ChoiceProps } from './choice';
import { Tap } from './Tap';
import { Text } from './Text';

export function TabStrip<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View className="-mx-5 border-b border-hairline bg-surface">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="grow px-2">
        <View role="tablist" aria-label={label} className="grow flex-row">
          {options.map((option) => {
            const selected = option.value === value;
            return (
              <Tap
                key={option.label}
                role="tab"
                label={option.label}
                aria-selected={selected}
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
