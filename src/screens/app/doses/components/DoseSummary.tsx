import { cn } from 'heroui-native/utils';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/hooks/useTextWidth';

interface DoseSummaryProps {
  name: string;
  details: string;
  /** Shown after the text, or below it when space is short. */
  children?: ReactNode;
}

export function DoseSummary({ name, details, children }: DoseSummaryProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className="min-h-12 flex-row flex-wrap content-center items-center gap-x-3 gap-y-1">
      <View className={cn('grow', isLargeText ? 'basis-full' : 'basis-36')}>
        <Text className="font-semibold">{name}</Text>
        <Text variant="secondary">{details}</Text>
      </View>
      {children}
    </View>
  );
}
