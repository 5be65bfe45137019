import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/hooks/useTextWidth';
import type { Figure } from '@/services/report/figure';

interface FigureRowProps {
  figure: Figure;
  /** The main figure of a card. */
  isHeading?: boolean;
}

export function FigureRow({ figure, isHeading = false }: FigureRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View accessible role={isHeading ? 'heading' : undefined}>
      <View className={cn(!isLargeText && 'flex-row items-baseline gap-3')}>
        <Text
          className={cn(
            isHeading ? 'text-lg font-semibold' : 'font-medium',
            !isLargeText && 'flex-1',
          )}
        >
          {figure.label}
        </Text>
        <Text variant={isHeading ? 'heading' : 'strong'}>{figure.value}</Text>
      </View>
      <Text variant="secondary">{figure.detail}</Text>
    </View>
  );
}
