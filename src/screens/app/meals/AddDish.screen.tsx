import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { Dish, Food } from '@/api/generated/types.gen';
import { IconTile } from '@/components/IconTile';
import { ListCard, ListRow } from '@/components/List';
import { SearchInput } from '@/components/SearchInput';
import { listRecentDishes } from '@/domain/meals';
import { useCatalogueSearch } from '@/hooks/useCatalogueSearch';
import { useSaveOnce } from '@/hooks/useSave';
import { StackLayout } from '@/layouts/Stack.layout';
import { copyDish, fetchFoods } from '@/services/meals/meal.service';
import { DishOptions } from './components/DishOptions';
import { FoodResults } from './components/FoodResults';
import { DishSheet } from './Dish.sheet';
import { FoodSheet } from './Food.sheet';
import { submitPickedDish } from './hooks/useDishPicker';
import { useRecentMeals } from './hooks/useRecentMeals';

const MAX_RECENT_DISH_COUNT = 20;
/** Keeps the food table's results in view during a search. */
const MAX_MATCHING_DISH_COUNT = 3;

export function AddDishScreen({ route }: StaticScreenProps<{ query: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runSave = useSaveOnce();
  const [query, setQuery] = useState(route.params.query);
  const [selectedFood, setSelectedFood] = useState<Food | null>(null);
  const [isTyping, setIsTyping] = useState(false);
  const search = useCatalogueSearch(query, fetchFoods);
  const isSearching = search.status !== 'idle' && search.status !== 'offline';
  const recentDishes = listRecentDishes(useRecentMeals(), query).slice(
    0,
    isSearching ? MAX_MATCHING_DISH_COUNT : MAX_RECENT_DISH_COUNT,
  );

  function addDish(dish: Dish): void {
    if (runSave(() => submitPickedDish(copyDish(dish)))) navigation.goBack();
  }

  function selectFood(food: Food): void {
    Keyboard.dismiss();
    setSelectedFood(food);
  }

  function finishSheet(dish: Dish | null): void {
    setSelectedFood(null);
    setIsTyping(false);
    if (dish) addDish(dish);
  }

  return (
    <StackLayout
      title={t('meals.editor.addDish')}
      toolbar={
        <SearchInput autoFocus label={t('meals.search.label')} value={query} onChange={setQuery} />
      }
    >
      <ListCard>
        <ListRow
          leading={<IconTile icon={PencilLine} />}
          title={t('meals.search.typeValues')}
          description={t('meals.search.typeValuesHint')}
          onPress={() => setIsTyping(true)}
        />
      </ListCard>
      {recentDishes.length > 0 && (
        <DishOptions
          title={t('meals.search.recentDishes')}
          options={recentDishes.map((dish) => ({ dish, onPress: () => addDish(dish) }))}
        />
      )}
      {(search.status !== 'idle' || recentDishes.length === 0) && (
        <FoodResults search={search} onSelect={selectFood} />
      )}
      {selectedFood && <FoodSheet food={selectedFood} onClosed={finishSheet} />}
      {isTyping && <DishSheet dish={null} newName={query.trim()} onClosed={finishSheet} />}
    </StackLayout>
  );
}
