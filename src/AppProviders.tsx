import { HeroUINativeProvider, type HeroUINativeConfig } from 'heroui-native/provider';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { DialogHost, useIsDialogOpen } from '@/components/Dialog';
import '@/i18n';

/** Keeps a toast above the tab bar and above a screen's footer. */
const TOAST_BOTTOM_MARGIN = 88;
const MAX_FONT_SCALE = 2;

export interface AppProvidersProps {
  /** HeroUI's animation setting. By default it follows the phone's reduced-motion setting. */
  animation?: HeroUINativeConfig['animation'];
  children?: ReactNode;
}

function ComponentProvider({ animation, children }: AppProvidersProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isDialogOpen = useIsDialogOpen();
  const config: HeroUINativeConfig = {
    animation,
    textProps: { maxFontSizeMultiplier: MAX_FONT_SCALE },
    textInputProps: { maxFontSizeMultiplier: MAX_FONT_SCALE },
    toast: { insets: { bottom: insets.bottom + TOAST_BOTTOM_MARGIN, left: 16, right: 16 } },
    devInfo: { stylingPrinciples: false },
  };
  return (
    <HeroUINativeProvider config={config}>
      {/* Keeps screen readers inside an open dialog. */}
      <View collapsable={false} aria-hidden={isDialogOpen} className="flex-1">
        {children}
      </View>
      <DialogHost />
    </HeroUINativeProvider>
  );
}

export function AppProviders(props: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ComponentProvider {...props} />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
