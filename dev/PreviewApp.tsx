import type { ReactElement } from 'react';
import { Dimensions, Platform } from 'react-native';
import { App } from '@/App';
import { DeveloperMenu } from './menu/DeveloperMenu';
import { enableScopedThemes } from './scopedThemes';
import './preview.css';

if (Platform.OS === 'web') {
  enableScopedThemes();
  // react-native-web always reports a font scale of 1; report the one that preview.css applies.
  Dimensions.addEventListener('change', (dimensions) => {
    const style = getComputedStyle(document.documentElement);
    dimensions.window.fontScale = Number(style.getPropertyValue('--font-scale'));
  });
}

/** HeroUI's animations misplace dialogs in a browser, so the preview turns them off. */
export function PreviewApp(): ReactElement {
  return (
    <App animation="disable-all">
      <DeveloperMenu />
    </App>
  );
}
