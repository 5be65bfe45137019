import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StackHeader, type StackHeaderProps } from './StackHeader';

interface ListLayoutProps extends StackHeaderProps {
  footer: ReactNode;
  children: ReactNode;
}

/** Like `StackLayout`, for a virtualized list, which must not be inside another scroll view. */
export function ListLayout({ footer, children, ...header }: ListLayoutProps): ReactElement {
  return (
    <View className="flex-1 bg-background">
      <StackHeader {...header} />
      <View className="flex-1">{children}</View>
      <View className="px-4 pt-3 pb-safe-offset-4">{footer}</View>
    </View>
  );
}
