import '../global.css';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useLayoutEffect, type ReactElement } from 'react';
import { Uniwind } from 'uniwind';
import { useCloseOverlaysOnSessionChange } from '@/hooks/useCloseOverlaysOnSessionChange';
import { AppNavigation } from '@/navigation/AppNavigation';
import { subscribeToForeground } from '@/platform/appState';
import { ErrorBoundary } from '@/screens/failure/ErrorBoundary';
import { FailureScreen } from '@/screens/failure/Failure.screen';
import { restoreSession } from '@/services/account/session.service';
import { startClock } from '@/stores/clock.store';
import { useDeviceAccountStore, useSessionStore } from '@/stores/session.store';
import { useThemeStore } from '@/stores/theme.store';
import { AppProviders, type AppProvidersProps } from './AppProviders';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

void SplashScreen.preventAutoHideAsync();

function AppContent(): ReactElement {
  const startupFailure = useSessionStore((state) => state.startupFailure);
  const accountId = useDeviceAccountStore((state) => state.account?.id);
  useCloseOverlaysOnSessionChange();

  // A launch in the background can find the keystore locked. In the foreground it is unlocked.
  useEffect(() => {
    if (startupFailure) return subscribeToForeground(restoreSession);
  }, [startupFailure]);

  if (startupFailure) return <FailureScreen failure={startupFailure} onRetry={restoreSession} />;
  return (
    <ErrorBoundary resetKey={accountId}>
      <AppNavigation />
    </ErrorBoundary>
  );
}

/** The root component. `children` are drawn above every screen. */
export function App({ animation, children }: AppProvidersProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = areFontsLoaded || fontError !== null;
  const { theme } = useThemeStore();

  // A layout effect runs before the splash screen hides, so no frame has the wrong theme.
  useLayoutEffect(() => Uniwind.setTheme(theme), [theme]);
  useEffect(() => startClock(), []);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders animation={animation}>
      <AppContent />
      {children}
    </AppProviders>
  );
}
