import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { Nutrients } from '@/domain/nutrition';
import { formatQuantity, formatSalt, MISSING_VALUE } from '@/i18n/formatNumber';
import { OPTIONAL_AMOUNT_UNITS } from '../dishForm';

const OTHER_NUTRIENTS = ['potassiumMg', 'energyKcal', 'proteinG', 'fatG', 'carbG'] as const;

interface NutrientSummaryProps {
  nutrients: Nutrients;
  className?: string;
}

export function NutrientSummary({ nutrients, className }: NutrientSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className={cn('gap-2', className)}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="figure" aria-live="polite" className="shrink">
          {formatSalt(nutrients.saltG)}
          <Text variant="strong" className="font-normal tracking-normal text-muted">
            {t('meals.nutrients.saltSuffix')}
          </Text>
        </Text>
        <Badge color="muted" label={t('common.estimate')} />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
        {OTHER_NUTRIENTS.map((name) => {
          const value = nutrients[name];
          return (
            <View key={name} accessible>
              <Text className="font-semibold">
                {value === null
                  ? MISSING_VALUE
                  : formatQuantity(value, OPTIONAL_AMOUNT_UNITS[name])}
              </Text>
              <Text variant="secondary">{t(`meals.nutrients.${name}`)}</Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
