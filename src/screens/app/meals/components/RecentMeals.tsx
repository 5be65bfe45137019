import History from 'lucide-react-native/icons/history';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MealSlot } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { ListCard, ListRow } from '@/components/List';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { getMealDateTime, listRecentMeals } from '@/domain/meals';
import type { Meal } from '@/domain/records';
import { formatRelativeDate } from '@/i18n/formatDate';
import { joinDetails } from '@/i18n/joinDetails';
import { useToday } from '@/stores/clock.store';
import { formatDishNames } from '../formatMeal';
import { useRecentMeals } from '../hooks/useRecentMeals';
import { MealRow } from './MealRow';

const PAGE_SIZE = 8;

interface RecentMealsProps {
  slot: MealSlot;
  onSelect: (meal: Meal) => void;
}

export function RecentMeals({ slot, onSelect }: RecentMealsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const meals = listRecentMeals(useRecentMeals(), slot);
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <>
      <SectionHeader title={t('meals.recent.title')} />
      <ListCard>
        {meals.slice(0, rowCount).map((meal) => (
          <MealRow key={meal.id} meal={meal} onPress={() => onSelect(meal)}>
            <Text className="font-semibold" numberOfLines={3}>
              {formatDishNames(meal)}
            </Text>
            <Text variant="secondary">
              {joinDetails(
                t(`meals.slots.${meal.slot}`),
                formatRelativeDate(getMealDateTime(meal).date, today),
              )}
            </Text>
          </MealRow>
        ))}
        {meals.length === 0 && (
          <ListRow
            leading={<IconTile icon={History} color="muted" />}
            title={t('meals.recent.empty')}
            description={t('meals.recent.emptyHint')}
          />
        )}
      </ListCard>
      {meals.length > rowCount && (
        <Button
          variant="secondary"
          size="md"
          label={t('meals.recent.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
