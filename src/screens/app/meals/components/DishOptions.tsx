import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Dish } from '@/api/generated/types.gen';
import { ListCard, ListRow } from '@/components/List';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { formatSalt } from '@/i18n/formatNumber';
import { formatPortion } from '../formatMeal';

interface DishOptionsProps {
  title: string;
  options: { dish: Dish; onPress: () => void }[];
}

/** A section of dishes to choose from, each with its portion and its salt. */
export function DishOptions({ title, options }: DishOptionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={title} detail={t('meals.nutrients.salt')} />
      <ListCard>
        {options.map(({ dish, onPress }) => (
          <ListRow
            key={dish.id}
            title={dish.name}
            description={formatPortion(dish) || undefined}
            trailing={<Text variant="strong">{formatSalt(dish.saltG)}</Text>}
            onPress={onPress}
          />
        ))}
      </ListCard>
    </>
  );
}
