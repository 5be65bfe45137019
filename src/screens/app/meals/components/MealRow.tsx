import { cn } from 'heroui-native/utils';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { LIST_ROW_CLASS_NAME } from '@/components/List';
import { Text } from '@/components/Text';
import { computeNutrientTotals } from '@/domain/nutrition';
import type { Meal } from '@/domain/records';
import { useIsLargeText, useIsNarrow } from '@/hooks/useTextWidth';
import { formatSalt } from '@/i18n/formatNumber';
import { MealThumbnail } from './MealPhoto';

interface MealRowProps {
  meal: Meal;
  /** A draft shows no salt, because it does not count yet. */
  isDraft?: boolean;
  onPress: () => void;
  /** The lines of text beside the thumbnail. */
  children: ReactNode;
}

export function MealRow({ meal, isDraft = false, onPress, children }: MealRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={cn(LIST_ROW_CLASS_NAME, 'active:bg-fill')}
    >
      {!isLargeText && <MealThumbnail meal={meal} />}
      <View className={cn('flex-1 gap-x-3 py-1', !isNarrow && 'flex-row items-center')}>
        <View className={cn(!isNarrow && 'flex-1')}>{children}</View>
        {!isDraft && (
          <Text variant="strong">{formatSalt(computeNutrientTotals(meal.dishes).saltG)}</Text>
        )}
      </View>
      <Icon icon={ChevronRight} color="muted" />
    </Pressable>
  );
}
