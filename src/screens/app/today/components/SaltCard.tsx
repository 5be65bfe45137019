import { cn } from 'heroui-native/utils';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card, CardHeader } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { LocalDate } from '@/domain/localDate';
import { computeNutrientTotals, isOverSaltTarget, roundSalt } from '@/domain/nutrition';
import { useSaltTarget } from '@/hooks/useProfile';
import { formatQuantity, formatSalt, MISSING_VALUE } from '@/i18n/formatNumber';
import { useRecords } from '@/stores/record.store';
import { DraftLink } from './DraftLink';

export function SaltCard({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const targetG = useSaltTarget();
  const meals = useRecords('meal').listInRange({ start: date, end: date });
  const { saltG, potassiumMg } = computeNutrientTotals(meals.flatMap((meal) => meal.dishes));
  const isOverTarget = isOverSaltTarget(saltG, targetG);
  const amount = formatSalt(Math.abs(roundSalt(targetG) - roundSalt(saltG)));

  return (
    <Card>
      <CardHeader icon={Utensils} color="salt" title={t('today.salt.title')}>
        {meals.length > 0 && <Badge color="muted" label={t('common.estimate')} />}
      </CardHeader>
      <View className="-mb-1 flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="figure" className="shrink">
          {formatSalt(saltG)}
          <Text variant="heading" className="font-normal text-muted">
            {t('today.salt.target', { target: formatSalt(targetG) })}
          </Text>
        </Text>
        <Text className={cn('font-semibold', isOverTarget && 'text-salt-over')}>
          {t(isOverTarget ? 'today.salt.excess' : 'today.salt.remaining', { amount })}
        </Text>
      </View>
      <ProgressBar
        label={t('today.salt.progress')}
        ratio={saltG / targetG}
        segments={meals.map((meal) => computeNutrientTotals(meal.dishes).saltG)}
        color={isOverTarget ? 'salt-over' : 'salt'}
      />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="secondary">{t('today.salt.mealCount', { count: meals.length })}</Text>
        <Text variant="secondary" className="shrink">
          {t('today.salt.potassium')}{' '}
          <Text variant="secondary" className="font-semibold text-foreground">
            {potassiumMg === null ? MISSING_VALUE : formatQuantity(potassiumMg, 'mg')}
          </Text>
        </Text>
      </View>
      <DraftLink date={date} />
    </Card>
  );
}
