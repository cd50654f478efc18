import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme } from 'nativewind';
import { useLayoutEffect, type PropsWithChildren } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { usePreferences } from '@/store/preferences';
import { colorSchemes } from './colors';
import { SchemeContext } from './useColors';
import './tailwind.css';

export function ThemeRoot({ children }: PropsWithChildren) {
  const theme = usePreferences((preferences) => preferences.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? system : theme;

  useLayoutEffect(() => {
    // On the web NativeWind sets its class only for an explicit scheme.
    colorScheme.set(Platform.OS === 'web' ? scheme : theme);
    void setBackgroundColorAsync(colorSchemes[scheme].surface);
  }, [scheme, theme]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </SchemeContext>
  );
}
