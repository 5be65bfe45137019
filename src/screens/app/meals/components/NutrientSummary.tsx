import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { OPTIONAL_NUTRIENTS, type Nutrients } from '@/domain/nutrition';
import { useIsLargeText, useIsNarrow } from '@/hooks/useTextWidth';
import { formatQuantity, formatSalt, MISSING_VALUE } from '@/i18n/formatNumber';
import { OPTIONAL_AMOUNT_UNITS } from '../formatMeal';

export function NutrientSummary({ nutrients }: { nutrients: Nutrients }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  // One row of five figures, then three columns, then one figure a line.
  const figureClassName = cn(
    isNarrow && 'w-1/3',
    isLargeText && 'w-full flex-row flex-wrap items-baseline gap-x-2',
  );
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="figure" aria-live="polite" className="shrink">
          {formatSalt(nutrients.saltG)}{' '}
          <Text variant="strong" className="font-normal tracking-normal text-muted">
            {t('meals.nutrients.saltSuffix')}
          </Text>
        </Text>
        <Badge color="muted" label={t('common.estimate')} />
      </View>
      <View className={cn('flex-row flex-wrap gap-y-2', !isNarrow && 'justify-between gap-x-1')}>
        {OPTIONAL_NUTRIENTS.map((name) => {
          const value = nutrients[name];
          const unit = OPTIONAL_AMOUNT_UNITS[name];
          return (
            <View key={name} accessible className={figureClassName}>
              <Text className="font-semibold">
                {value === null ? MISSING_VALUE : formatQuantity(value, unit)}
              </Text>
              <Text variant="secondary">{t(`meals.nutrients.${name}`)}</Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}
