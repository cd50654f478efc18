import { View } from 'react-native';
import { Text } from '@/components/ui';

/** Hidden from screen readers: the control that carries it says the count in its label. */
export function UnreadBadge({ count, className = '' }: { count: number; className?: string }) {
  if (count === 0) return null;
  return (
    <View aria-hidden className={`min-w-[18px] rounded-full bg-action px-1 ${className}`}>
      <Text
        variant="caption"
        weight="strong"
        color="onAction"
        maxFontSizeMultiplier={1.15}
        className="text-center"
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
