import '../global.css';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { AppNavigation } from '@/navigation/AppNavigation';
import { startClock } from '@/stores/clock.store';
import { AppProviders, type AppProvidersProps } from './AppProviders';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

void SplashScreen.preventAutoHideAsync();

/** The root component. `children` are drawn above every screen. */
export function App({ animation, children }: AppProvidersProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => startClock(), []);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders animation={animation}>
      <AppNavigation />
      {children}
    </AppProviders>
  );
}
