import { createStaticNavigation, DarkTheme, DefaultTheme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useUniwind } from 'uniwind';
import { useColor } from '@/hooks/useColor';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation(): ReactElement {
  const isDark = useUniwind().theme === 'dark';
  const background = useColor('background');
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Navigation theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }} />
    </>
  );
}
