import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useIsRestored } from '@/store/deviceStore';
import { usePreferences } from '@/store/preferences';
import { fontFiles } from '@/theme/fontFiles';
import { ThemeRoot } from '@/theme/ThemeRoot';
import { DataRoot } from './DataRoot';
import { SignInSheet } from './SignInSheet';
import { StatusStrips } from './StatusStrips';
import { ToastOutlet } from './ToastOutlet';

void SplashScreen.preventAutoHideAsync();

export function AppRoot() {
  const [fontsLoaded, fontError] = useFonts({ ...fontFiles, ...Ionicons.font });
  const ready = useIsRestored(usePreferences) && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <ThemeRoot>
        <DataRoot>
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
