import type { ErrorBoundaryProps } from 'expo-router';
import { View } from 'react-native';
import { StateMessage } from '@/components/ui';
import { useCommonText } from '@/i18n/common';
import { useNavigationText } from '@/i18n/navigation';
import { ThemeRoot } from '@/theme/ThemeRoot';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const message = useNavigationText()('crashed');
  const label = useCommonText()('retry');
  return (
    <ThemeRoot>
      <View className="flex-1 justify-center bg-surface">
        <StateMessage icon="alert-circle-outline" message={message} action={{ label, onPress: retry }} />
      </View>
    </ThemeRoot>
  );
}
