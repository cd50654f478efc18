import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { useDeferredValue, useEffect } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastOutlet } from '@/components/ui';
import { createBackendPushChannel } from '@/lib/push/backendPushChannel';
import { useIsRestored } from '@/store/deviceStore';
import { usePreferences } from '@/store/preferences';
import { fontFiles } from '@/theme/fonts';
import { ThemeRoot } from '@/theme/ThemeRoot';
import { DataRoot, useIsDataRestored } from './DataRoot';
import { SignInSheet } from './SignInSheet';
import { StatusStrips } from './StatusStrips';

void SplashScreen.preventAutoHideAsync();

const pushChannel = createBackendPushChannel();

export function AppRoot() {
  const [fontsLoaded, fontError] = useFonts({ ...fontFiles, ...Ionicons.font });
  const dataRestored = useIsDataRestored();
  // A browser swaps a font in when it arrives, and a phone does not.
  const fontsSettled = fontsLoaded || fontError !== null || Platform.OS === 'web';
  // A screen may navigate as it mounts, which throws until the router's own first render is done.
  const routerMounted = useDeferredValue(true, false);
  const ready = useIsRestored(usePreferences) && dataRestored && fontsSettled && routerMounted;

  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <ThemeRoot>
        <DataRoot push={pushChannel}>
          <StatusStrips>
            <Stack screenOptions={{ headerShown: false }} />
          </StatusStrips>
          <SignInSheet />
          <ToastOutlet />
        </DataRoot>
      </ThemeRoot>
    </GestureHandlerRootView>
  );
}
