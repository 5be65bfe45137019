import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { createNativeDependencies } from '@/nativeDependencies';
import { startApp } from '@/services/startup';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

startApp(createNativeDependencies(apiUrl.replace(/\/+$/, '')));
registerRootComponent(App);
