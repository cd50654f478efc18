import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useRoomForText } from '@/theme/useFontScale';
import { Text } from './Text';

interface FigureProps {
  label: string;
  value: ReactNode;
  note?: string;
}

function Note({ text }: { text?: string }) {
  return text ? (
    <Text variant="caption" color="secondary">
      {text}
    </Text>
  ) : null;
}

/** A headline number, for a `FigureGrid`. */
export function Figure({ label, value, note }: FigureProps) {
  const width = useRoomForText() === 'least' ? 'basis-full' : 'basis-[45%]';
  return (
    <View className={`max-w-full grow gap-0.5 rounded-card bg-muted px-3.5 py-3 ${width}`}>
      <Note text={label} />
      {typeof value === 'string' ? <Text variant="section">{value}</Text> : value}
      <Note text={note} />
    </View>
  );
}

export function FigureGrid({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

/** A label and its value on one line. */
export function FactRow({ label, value, note }: FigureProps) {
  return (
    <View className="py-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-4">
        <Text variant="label" color="secondary" className="shrink">
          {label}
        </Text>
        {typeof value === 'string' ? (
          <Text weight="strong" className="shrink">
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
      <Note text={note} />
    </View>
  );
}
