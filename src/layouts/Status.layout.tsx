import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

interface StatusLayoutProps {
  /** Buttons at the bottom of the screen. */
  actions: ReactNode;
  children: ReactNode;
}

/** The frame of a screen that has no header and shows one centred message. */
export function StatusLayout({ actions, children }: StatusLayoutProps): ReactElement {
  return (
    <View className="flex-1 bg-background pt-safe">
      <ScrollView contentContainerClassName="grow gap-2 px-5 pb-safe-offset-4">
        <View className="grow justify-center">{children}</View>
        {actions}
      </ScrollView>
    </View>
  );
}
