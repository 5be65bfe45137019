import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Dish } from '@/api/generated/types.gen';
import { ListCard } from '@/components/List';
import { MAX_DISH_COUNT } from '@/domain/meals';
import { useShowToast } from '@/hooks/useShowToast';
import { DishSheet } from '../Dish.sheet';
import { DishRow } from './DishRow';
import { PortionControl } from './PortionControl';

interface DishListEditorProps {
  dishes: Dish[];
  onUpdate: (updateDishes: (dishes: Dish[]) => Dish[]) => void;
}

export function DishListEditor({ dishes, onUpdate }: DishListEditorProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [openDish, setOpenDish] = useState<Dish | null>(null);

  function replaceDish(dish: Dish): void {
    onUpdate((current) => current.map((other) => (other.id === dish.id ? dish : other)));
  }

  function restoreDish(dish: Dish, index: number): void {
    onUpdate((current) =>
      current.length < MAX_DISH_COUNT && !current.includes(dish)
        ? [...current.slice(0, index), dish, ...current.slice(index)]
        : current,
    );
  }

  function removeDish(dish: Dish): void {
    const index = dishes.indexOf(dish);
    onUpdate((current) => current.filter(({ id }) => id !== dish.id));
    showToast(t('meals.dish.removed'), {
      label: t('common.undo'),
      onPress: () => restoreDish(dish, index),
    });
  }

  function finishSheet(dish: Dish | null): void {
    setOpenDish(null);
    if (dish) replaceDish(dish);
  }

  return (
    <>
      {dishes.length > 0 && (
        <ListCard>
          {dishes.map((dish) => (
            <DishRow key={dish.id} dish={dish} dishes={dishes} onPress={() => setOpenDish(dish)}>
              <PortionControl dish={dish} onChange={replaceDish} />
            </DishRow>
          ))}
        </ListCard>
      )}
      {openDish && (
        <DishSheet dish={openDish} onRemove={() => removeDish(openDish)} onClosed={finishSheet} />
      )}
    </>
  );
}
