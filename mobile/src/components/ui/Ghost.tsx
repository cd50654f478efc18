// The main entry would add all of Framer Motion to the bundle.
import { useMotify } from 'moti/author';
import type { PropsWithChildren } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useCommonText } from '@/i18n/common';

const PULSE = { type: 'timing', duration: 800, loop: true } as const;

/** Stands in for what is loading. Give it `GhostBlock`s in the shape of the content. */
export function Ghost({ children }: PropsWithChildren) {
  const t = useCommonText();
  const { style } = useMotify<ViewStyle>({
    from: { opacity: 1 },
    animate: { opacity: useReducedMotion() ? 1 : 0.5 },
    transition: PULSE,
  });
  return (
    <Animated.View role="progressbar" aria-label={t('loading')} style={[{ gap: 12 }, style]}>
      {children}
    </Animated.View>
  );
}

export function GhostBlock({ className }: { className: string }) {
  return <View className={`rounded-field bg-hairline ${className}`} />;
}

export function GhostRows({ count = 5 }: { count?: number }) {
  return (
    <Ghost>
      {Array.from({ length: count }, (_, row) => (
        <View key={row} className="gap-2 py-2">
          <GhostBlock className="h-5 w-3/4" />
          <GhostBlock className="h-4 w-2/5" />
        </View>
      ))}
    </Ghost>
  );
}
