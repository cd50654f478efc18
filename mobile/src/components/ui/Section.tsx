import type { PropsWithChildren, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './Text';

export function Section({
  title,
  hint,
  aside,
  children,
}: PropsWithChildren<{ title: string; hint?: string; aside?: ReactNode }>) {
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink">
          <Text variant="section" role="heading" aria-level={2}>
            {title}
          </Text>
          {hint ? (
            <Text variant="caption" color="secondary">
              {hint}
            </Text>
          ) : null}
        </View>
        {aside}
      </View>
      {children}
    </View>
  );
}

export function Panel({ className = '', ...props }: ViewProps) {
  return <View className={`rounded-card border border-hairline p-4 ${className}`} {...props} />;
}

export function Hairline() {
  return <View className="h-px bg-hairline" />;
}
