import { useMemo, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNavigationText } from '@/i18n/navigation';
import { useIsDemo } from '@/lib/api/system';

/** The demo badge and the offline banner. Screens see them as part of the top safe area. */
export function StatusStrips({ children }: PropsWithChildren) {
  const t = useNavigationText();
  const demo = useIsDemo();
  const online = useIsOnline();
  const device = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const insets = useMemo(() => ({ ...device, top: device.top + height }), [device, height]);

  return (
    <View className="flex-1 bg-surface">
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      <View
        className="absolute inset-x-0"
        style={{ top: device.top }}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        {demo && (
          <Text
            variant="caption"
            weight="strong"
            color="accentText"
            className="bg-accent-tint py-0.5 text-center"
          >
            {t('demo')}
          </Text>
        )}
        {!online && (
          <Text
            role="status"
            variant="caption"
            weight="strong"
            color="surface"
            className="bg-body py-1 text-center"
          >
            {t('offline')}
          </Text>
        )}
      </View>
    </View>
  );
}
