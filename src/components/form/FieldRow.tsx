import { cn } from 'heroui-native/utils';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '@/hooks/useTextWidth';

/** Lays out short fields in equal columns, or one under another at a large text size. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className={cn('gap-3', !isLargeText && 'flex-row')}>
      {Children.map(children, (child) => (
        <View className={cn(!isLargeText && 'flex-1')}>{child}</View>
      ))}
    </View>
  );
}
