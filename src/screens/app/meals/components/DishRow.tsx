import { cn } from 'heroui-native/utils';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Dish } from '@/api/generated/types.gen';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { computeNutrientTotals } from '@/domain/nutrition';
import { useIsLargeText } from '@/hooks/useTextWidth';
import { formatPercent, formatSalt } from '@/i18n/formatNumber';
import { joinDetails } from '@/i18n/joinDetails';
import { formatPortion, getSourceKey } from '../formatMeal';
import { ClampNote } from './DishNotes';

interface DishRowProps {
  dish: Dish;
  /** All the dishes of the meal. */
  dishes: Dish[];
  onPress: () => void;
  /** Controls under the dish. */
  children?: ReactNode;
}

function DishSummary({ dish }: { dish: Dish }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View className={cn('gap-x-3', !isLargeText && 'flex-row items-center')}>
      <View className={cn(!isLargeText && 'flex-1')}>
        <Text variant="strong">{dish.name}</Text>
        <Text variant="secondary">
          {joinDetails(formatPortion(dish), t(`meals.dish.sources.${getSourceKey(dish)}`))}
        </Text>
      </View>
      <Text variant="strong">{formatSalt(dish.saltG)}</Text>
    </View>
  );
}

function SaltShare({ dish, dishes }: Pick<DishRowProps, 'dish' | 'dishes'>): ReactElement | null {
  const { t } = useTranslation();
  const totalSaltG = computeNutrientTotals(dishes).saltG;
  if (dishes.length === 1 || totalSaltG === 0) return null;

  const ratio = dish.saltG / totalSaltG;
  const label = t('meals.dish.saltShare', { percent: formatPercent(ratio) });
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <ProgressBar label={label} ratio={ratio} color="salt" className="h-1.5 grow basis-28" />
      <Text aria-hidden variant="secondary" className="min-w-28 text-right">
        {label}
      </Text>
    </View>
  );
}

export function DishRow({ dish, dishes, onPress, children }: DishRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className="gap-2 px-4 py-3">
      <Pressable
        role="button"
        onPress={() => onPress()}
        className="min-h-12 flex-row items-center gap-2 active:opacity-60"
      >
        <View className="flex-1">
          <DishSummary dish={dish} />
        </View>
        <Icon icon={ChevronRight} color="muted" />
      </Pressable>
      <SaltShare dish={dish} dishes={dishes} />
      {dish.clamped && <ClampNote />}
      {children ? <View className={cn(isLargeText && '-mx-3')}>{children}</View> : null}
    </View>
  );
}
