import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';
import { App } from '@/App';
import { createNativeDependencies } from '@/nativeDependencies';
import { startApp } from '@/services/startup';
import { PreviewApp } from './PreviewApp';
import { createPreviewDependencies } from './previewDependencies';

const SERVER_PORT = 3000;

/** The dev server runs on Metro's host, so a phone on the same network reaches it. */
function getApiUrl(): string {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:${SERVER_PORT}`;
}

if (Platform.OS !== 'web') {
  startApp(createNativeDependencies(getApiUrl()));
  registerRootComponent(App);
} else if (maybeCompleteAuthSession().type !== 'success') {
  // The sign-in popup loads this bundle too, only to hand its redirect to the opener.
  startApp(createPreviewDependencies(getApiUrl()));
  registerRootComponent(PreviewApp);
}
