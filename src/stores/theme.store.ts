import { createDeviceStore } from './persistedStore';

export const THEMES = ['system', 'light', 'dark'] as const;

interface ThemeState {
  theme: (typeof THEMES)[number];
}

export const useThemeStore = createDeviceStore<ThemeState>('theme', { theme: 'system' });
